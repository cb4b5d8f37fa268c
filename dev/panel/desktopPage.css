.desktop-page {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: var(--page);
  color: var(--text);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  flex: none;
  border: 10px solid #14191b;
  border-radius: 54px;
  background: var(--app-background);
  box-shadow:
    0 0 0 2px #4a5558,
    0 24px 64px rgb(0 0 0 / 30%);
}

.panel {
  display: grid;
  box-sizing: border-box;
  width: 310px;
  max-height: calc(100vh - 32px);
  gap: 16px;
  padding: 20px;
  overflow-y: auto;
  border-radius: 24px;
  background: var(--surface);
  font-size: 14px;
  scrollbar-width: thin;
}

.panel h1 {
  color: var(--accent);
  font: 25px/34px Comfortaa-Bold;
}

.panel p {
  color: var(--text-secondary);
  font-size: 12px;
}

.panel [role='alert'] {
  color: var(--error);
}

.panel section {
  display: grid;
  gap: 6px;
}

.panel button {
  min-height: 36px;
  margin-top: 4px;
  font-size: inherit;
}

.panel :is(button, select, input[type='text']):focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--accent);
}

.field {
  display: grid;
  align-items: center;
  grid-template-columns: 1fr 168px;
}

.field > :is(select, input, .segments) {
  box-sizing: border-box;
  height: 30px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  font-size: 13px;
}

.field > input[type='text'] {
  padding: 0 12px;
}

.field > .segments {
  display: flex;
  padding: 2px;
}

.segments label {
  position: relative;
  display: grid;
  flex: 1;
  border-radius: 6px;
  color: var(--text-secondary);
  place-items: center;
}

.segments label:has(:checked) {
  background: var(--accent);
  color: var(--app-background);
  font-weight: 500;
}

.segments input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  cursor: pointer;
  opacity: 0;
}
