/*
 * The stack gives a covered screen `display: none`. A long list on it would
 * then measure each row as no height, and draw them all to fill its window.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
