import anyAscii from 'any-ascii';

/** Code points that every weight of Source Sans 3 has. It draws a box for one that it lacks. */
// prettier-ignore
export const PRINTABLE_RANGES: [first: number, last: number][] = [
  // Latin
  [0x20, 0x7e], [0xa0, 0x17f], [0x18f, 0x18f], [0x1a0, 0x1a1], [0x1af, 0x1b0], [0x1cd, 0x1dd],
  [0x218, 0x21b], [0x259, 0x259], [0x2bb, 0x2bc], [0x1e9e, 0x1ef9],
  // Greek
  [0x384, 0x38a], [0x38c, 0x38c], [0x38e, 0x3a1], [0x3a3, 0x3ce],
  // Cyrillic
  [0x400, 0x45f], [0x490, 0x493], [0x496, 0x49b], [0x4a0, 0x4a3], [0x4ae, 0x4b3], [0x4ba, 0x4bb],
  [0x4d8, 0x4d9], [0x4e8, 0x4e9],
  // Punctuation
  [0x2009, 0x2009], [0x2010, 0x201e], [0x2020, 0x2023], [0x2026, 0x2026], [0x202f, 0x2033],
  [0x2039, 0x203a],
  // Currencies, fractions, arrows and signs
  [0x20ac, 0x20ac], [0x20bd, 0x20bd], [0x2116, 0x2116], [0x2122, 0x2122], [0x2150, 0x215e],
  [0x2190, 0x2199], [0x2212, 0x2212], [0x2248, 0x2248], [0x2264, 0x2265], [0x25aa, 0x25aa],
  [0x25cf, 0x25cf], [0x2713, 0x2714],
];

const PRINTABLE_CLASS = PRINTABLE_RANGES.map(
  ([first, last]) => `\\u{${first.toString(16)}}-\\u{${last.toString(16)}}`,
).join('');
const UNPRINTABLE_PATTERN = new RegExp(`[^\\n\\t${PRINTABLE_CLASS}]`, 'gu');
/** Emoji, invisible marks and control characters. */
const OMITTED_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Presentation}\p{Default_Ignorable_Code_Point}\p{Cc}\u20E3]/u;

/** Converts each string of a pdfmake definition to characters that the font has. */
export class TextConverter {
  /** Whether text was replaced by its spelling in Latin letters, as `王` is by `Wang`. */
  hasTransliteratedText = false;

  convertContent<Node>(node: Node): Node;
  convertContent(node: unknown): unknown {
    if (typeof node === 'string') return this.convertText(node);
    if (Array.isArray(node)) return node.map((child: unknown) => this.convertContent(child));
    if (typeof node !== 'object' || node === null) return node;
    return Object.fromEntries(
      Object.entries(node).map(([key, child]: [string, unknown]) => [
        key,
        this.convertContent(child),
      ]),
    );
  }

  private convertText(text: string): string {
    return text.normalize().replace(UNPRINTABLE_PATTERN, character => {
      if (OMITTED_PATTERN.test(character)) return '';
      if (/\s/.test(character)) return ' ';
      this.hasTransliteratedText = true;
      return anyAscii(character);
    });
  }
}
