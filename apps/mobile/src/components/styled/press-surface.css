.press-surface {
  text-align: start;
  transition: scale 100ms;
}

.press-surface:active {
  scale: 0.97;
  transition-duration: 120ms;
}

/* Not orange, like the next set's borders, and partly inside, where nothing clips it. */
.press-surface:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -1px;
}

@media (prefers-reduced-motion: reduce) {
  .press-surface,
  .press-surface:active {
    transition: none;
  }
}
