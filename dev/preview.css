:root {
  color-scheme: light dark;
  --page: light-dark(#e4e0d3, #090e0f);
  --app-background: light-dark(#f6f3eb, #0e1517);
  --surface: light-dark(#ffffff, #1c272a);
  --surface-variant: light-dark(#f1eee4, #283438);
  --text: light-dark(#1c2528, #e8eeef);
  --text-secondary: light-dark(#586467, #a0b0b5);
  --accent: light-dark(#00707a, #4adbcd);
  --accent-container: light-dark(#ddefee, #123638);
  --error: light-dark(#b3362b, #ff9c91);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--app-background);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

:where(.panel, .system-dialog) :where(h1, h2, p) {
  margin: 0;
}

:where(.panel, .system-dialog) button {
  border: 0;
  border-radius: 999px;
  background: var(--accent-container);
  color: var(--accent);
  cursor: pointer;
  font-family: inherit;
  font-weight: 500;
}

:where(.panel, .system-dialog) button:active {
  opacity: 0.7;
}

.eyebrow {
  color: var(--accent);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
