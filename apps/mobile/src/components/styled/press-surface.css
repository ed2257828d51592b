.press-surface {
  text-align: start;
  transition: scale 100ms;
}

.press-surface:active {
  scale: 0.97;
  transition-duration: 120ms;
}

.press-surface:focus-visible {
  outline: 2px solid var(--ember-ink);
  outline-offset: 1px;
}

@media (prefers-reduced-motion: reduce) {
  .press-surface,
  .press-surface:active {
    transition: none;
  }
}
