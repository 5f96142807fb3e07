/*
 * The router takes the screens behind the present one out of the layout. A list then measures its rows as empty and
 * loses its place, so here they keep their size and only their content is skipped, which also keeps the keyboard out of them.
 * Any other view that is hidden in this way is likewise quicker to show again.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* React Native's defaults, for elements.web.jsx. They weigh nothing, so that any class or style wins. */
:where(.view, .text, .one-line) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  font: inherit;
}

:where(.view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(button.view) {
  appearance: none;
  background: none;
  touch-action: manipulation;
}

:where(button.view:enabled) {
  cursor: pointer;
}

:where(.page-scroll) {
  flex: 1 1 auto;
  overflow: hidden auto;
}

:where(.sideways) {
  flex-direction: row;
  overflow: auto hidden;
  scrollbar-width: none;
}

:where(.text) {
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.some-lines) {
  display: -webkit-box;
  max-width: 100%;
  overflow: clip;
  -webkit-box-orient: vertical;
}
