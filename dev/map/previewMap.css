div.preview-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  outline: none;
  user-select: none;
}

.preview-marker {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
}

.preview-marker > * {
  pointer-events: none;
}

button.preview-marker {
  border-radius: 50%;
  cursor: pointer;
}

button.preview-marker:active {
  opacity: 0.7;
}
