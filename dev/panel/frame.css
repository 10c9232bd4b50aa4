/* The body shrinks to make room, and the panel stands outside it, so it never covers the app. */
html:has(.dev-panel) {
  --dev-above: 40px;
  --dev-beside: 0px;
  overflow: hidden;
}

html:has(.dev-panel[data-open='true']) {
  --dev-above: min(45dvh, 360px);
}

body:has(.dev-panel) {
  position: fixed;
  inset: var(--dev-above) 0 0 var(--dev-beside);
  height: auto;
  overflow: visible;
  /* Sheets and alarms are fixed to the body's edges instead of the window's. */
  contain: layout;
}

.dev-panel {
  position: absolute;
  inset: calc(-1 * var(--dev-above)) 0 100% 0;
}

@media (min-width: 760px) {
  html:has(.dev-panel[data-open='true']) {
    --dev-above: 0px;
    --dev-beside: 300px;
  }

  .dev-panel[data-open='true'] {
    inset: 0 100% 0 calc(-1 * var(--dev-beside));
  }
}
