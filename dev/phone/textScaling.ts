const SCALED_PROPERTIES = ['font-size', 'line-height'];

function scaleDeclaration(style: CSSStyleDeclaration): void {
  for (const property of SCALED_PROPERTIES) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px')) style.setProperty(property, `calc(${value} * var(--text-scale))`);
  }
}

/** Makes the type sizes in react-native-web's stylesheet and in inline styles follow `--text-scale`. */
function scaleDocumentStyles(): void {
  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  for (const rule of sheet?.cssRules ?? []) {
    if (rule instanceof CSSStyleRule) scaleDeclaration(rule.style);
  }
  const inlineSelector = SCALED_PROPERTIES.map((property) => `[style*="${property}"]`).join();
  for (const element of document.querySelectorAll<HTMLElement>(inlineSelector))
    scaleDeclaration(element.style);
}

const styleObserver = new MutationObserver(scaleDocumentStyles);

/** Emulates the phone's text size setting. */
export function setTextScale(scale: number): void {
  document.body.style.setProperty('--system-text-scale', String(scale));
  styleObserver.disconnect();
  if (scale === 1) return;
  scaleDocumentStyles();
  styleObserver.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
