/* A browser scrolls a hidden overflow to reveal a focused element, such as a sheet that is sliding in. */
#root {
  overflow: clip;
}

/*
 * A covered screen keeps its layout, as on a phone. Without one, each of its rows measures 0 points and
 * FlashList mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
