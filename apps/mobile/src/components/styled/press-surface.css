.press-surface {
  text-align: start;
  transition: scale 100ms;
  /* Two quick taps press twice, and do not zoom. */
  touch-action: manipulation;
}

.press-surface:not([aria-disabled='true']) {
  cursor: pointer;
}

.press-surface:active {
  scale: 0.97;
  transition-duration: 120ms;
}

/* The pointer's tint and the focus ring. */
.press-surface:is(:hover, :focus-visible)::after {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  pointer-events: none;
}

.press-surface:is(:hover, :focus-visible):not([class*='rounded-'])::after {
  border-radius: 12px;
}

/* An unboxed row's text starts at its edge. */
.press-surface:is(:hover, :focus-visible):not(
    [class*='rounded-'],
    [class*='px-'],
    [class*='pl-'],
    [role='tab']
  )::after {
  inset: 1px -8px;
}

/* Not orange, like the next set's borders, and partly inside, where nothing clips it. */
.press-surface:focus-visible::after {
  content: '';
  outline: 2px solid var(--ink);
  outline-offset: -1px;
}

.press-surface:focus-visible {
  outline: none;
}

@media (hover: hover) {
  .press-surface:hover:not([aria-disabled='true'])::after {
    content: '';
    background: color-mix(in srgb, var(--ink) 6%, transparent);
  }
}

@media (prefers-reduced-motion: reduce) {
  .press-surface,
  .press-surface:active {
    transition: none;
  }
}
