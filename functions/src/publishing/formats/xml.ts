import XMLBuilder from 'fast-xml-builder';

/** The complement of the `Char` production of XML 1.0. No escape can represent these. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  textNodeName: '#',
  suppressBooleanAttributes: false,
});

export function cleanText(text: string): string {
  // Word processors paste a manual line break as a vertical tab.
  return text
    .replace(/[\v\f]/g, '\n')
    .replace(INVALID_CHARACTER_PATTERN, '')
    .trim();
}

/** In `root`, `@name` is an attribute, `#` is text, an array repeats its key, and undefined is omitted. */
export function serializeXml(root: object): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(root)}\n`;
}
