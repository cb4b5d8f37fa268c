/** A flag, or a character with its accents, skin tone, tags and joined characters. Hermes has no `Intl.Segmenter`. */
const GRAPHEME = /\p{Regional_Indicator}{2}|.(?:\u200d.|\p{M}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}])*/gsu;

/** Control characters, unpaired surrogates and the two noncharacters that XML 1.0 forbids. */
const UNPRINTABLE = /[^\t\n\u0020-\u007e\u00a0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Returns the visible text: trimmed, with `\n` line breaks and without unprintable characters. */
export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').trim();
}

/** Returns the longest prefix of at most `maxLength` UTF-16 code units that splits no emoji or letter. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  for (const { 0: grapheme, index } of text.matchAll(GRAPHEME)) {
    if (index + grapheme.length > maxLength) return text.slice(0, index);
  }
  return text;
}

/** Limits an edit to `maxLength` by shortening what was inserted, so the text after the caret survives. */
export function limitEdit(previousText: string, editedText: string, maxLength: number): string {
  if (editedText.length <= maxLength) return editedText;
  let suffix = '';
  for (const grapheme of previousText.match(GRAPHEME)?.reverse() ?? []) {
    if (!editedText.endsWith(grapheme + suffix)) break;
    suffix = grapheme + suffix;
  }
  const head = editedText.slice(0, editedText.length - suffix.length);
  return truncateText(head, maxLength - suffix.length) + suffix;
}
