import { compile } from 'html-to-text';
import * as z from 'zod';

import type { Coordinate } from '../../src/domain/geo';

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'h2', format: 'skip' },
  ],
});

function toPlainText(text: string): string {
  return (/<\/?[a-z][^>]*>|&[a-z]+;/i.test(text) ? convertHtml(text) : text)
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[^\S\n]+|\u200b/g, ' ')
    .trim();
}

/** A text field that may contain HTML, as plain text. */
export const textField = z.string().transform(toPlainText);
export const optionalTextField = textField.optional();

export function toPosition(lat: number | undefined, lon: number | undefined): Coordinate | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

/** Sources write 0 for an unspecified count or length. */
export function toPositiveInteger(value: string | number | undefined): number | undefined {
  const parsed = Number(value);
  return Number.isInteger(parsed) && parsed > 0 ? parsed : undefined;
}

const URL_KEY_PATTERNS = {
  usfs: /fs\.usda\.gov\/.*[?&]recid=(\d+)/,
  ridb: /recreation\.gov\/camping\/campgrounds\/(\d+)/,
  blmPage: /blm\.gov\/visit\/([\w-]+)\/?$/,
  bc: /sitesandtrailsbc\.ca\/.*\b(REC\d+)/,
};

/** Returns the keys of the records that `urls` point to. */
export function parseUrlKeys(...urls: (string | undefined)[]): string[] {
  return urls.flatMap((url) =>
    Object.entries(URL_KEY_PATTERNS).flatMap(([prefix, pattern]) => {
      const id = url?.match(pattern)?.[1];
      return id ? [`${prefix}:${id}`] : [];
    }),
  );
}
