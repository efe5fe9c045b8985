/*
 * A phone keeps the layout of a covered screen. In a browser, React Navigation
 * sets `display: none`, so FlashList measures every row as 0 high, renders all
 * of them and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
