/* These rules remove what a browser shows and a phone does not. They start at the body to reach modals. */
.phone-screen {
  overscroll-behavior: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

.phone-screen * {
  scrollbar-width: none;
}

.phone-screen :is(input, textarea) {
  outline: none;
  resize: none;
}

.phone-screen textarea {
  field-sizing: content;
}

.phone-screen input::-webkit-search-cancel-button {
  display: none;
}

.phone-screen :is(a, img) {
  -webkit-user-drag: none;
}

/*
 * A covered screen keeps its layout, as on a phone. With `display: none`, a FlashList measures its rows as
 * zero height and mounts hundreds of them, and the scroll position is lost.
 */
.phone-screen [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The tab navigator only stacks an inactive tab behind the active one, where it would still take focus. */
.phone-screen [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* Scroll anchoring stands in for `maintainVisibleContentPosition`, which skips a decorative background. */
.phone-screen [aria-hidden='true'] {
  overflow-anchor: none;
}

/* The text that has a `maxFontSizeMultiplier` on the phone. */
.phone-screen :is([role='tab'], [data-testid='capped-text'], .leaflet-container) {
  --text-scale: min(var(--system-text-scale), 1.3);
}

.phone-screen {
  --text-scale: var(--system-text-scale);
}

.system-bars {
  position: fixed;
  z-index: 100000;
  inset: 0;
  color: var(--text);
  pointer-events: none;
}

/* react-native-web has no `StatusBar`, which the photo viewer sets to light content. */
.phone-screen:has([role='dialog'][aria-label='Photos']) .system-bars {
  color-scheme: dark;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 30px;
  font-size: 16px;
  font-weight: 700;
}

.status-bar time {
  margin-right: auto;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: 50%;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  translate: -50%;
}
