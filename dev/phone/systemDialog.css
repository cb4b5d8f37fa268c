.system-dialog {
  box-sizing: border-box;
  width: calc(100% - 16px);
  max-width: 440px;
  margin: auto auto 8px;
  padding: 0;
  border: 0;
  border-radius: 24px 24px 40px 40px;
  background: var(--surface);
  color: var(--text);
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog form {
  display: grid;
  gap: 8px;
  padding: 20px 20px 32px;
  outline: none;
}

.system-dialog h2 {
  font-size: 20px;
  font-weight: 500;
}

.system-dialog h2 + p {
  margin-bottom: 8px;
  color: var(--text-secondary);
  font-size: 15px;
  overflow-wrap: anywhere;
}

.system-dialog pre {
  max-height: 200px;
  margin: 0 0 8px;
  padding: 12px;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--surface-variant);
  font-size: 13px;
  overflow-wrap: anywhere;
  user-select: text;
  white-space: pre-wrap;
}

.system-dialog button {
  min-height: 48px;
  font-size: 16px;
}
