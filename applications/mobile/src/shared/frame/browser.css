/*
 * The router takes the screens behind the present one out of the layout. A list then measures its rows as empty and
 * loses its place, so here they keep their size and only their content is skipped, which also keeps the keyboard out of them.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}
