import escapeHtml from 'escape-html';
import XMLBuilder from 'fast-xml-builder';

/** The complement of the `Char` production of XML 1.0. No escape can represent these. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeValue(_name: string, value: unknown): string {
  return escapeHtml(String(value));
}

const BUILDER_OPTIONS = {
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  textNodeName: '#',
  suppressBooleanAttributes: false,
  // The builder's own escaping makes five passes over each value.
  processEntities: false,
  tagValueProcessor: escapeValue,
  attributeValueProcessor: escapeValue,
  // Otherwise it builds a path string for every element.
  jPath: false,
};
const builder = new XMLBuilder(BUILDER_OPTIONS);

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
