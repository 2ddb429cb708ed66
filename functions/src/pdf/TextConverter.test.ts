import { TextConverter } from './TextConverter';

it.each([
  ['王伟', 'WangWei', true],
  ['Пётр Νίκος', 'Пётр Νίκος', false],
  ['Ahoy👩‍👩‍👧⛵️🇮🇹', 'Ahoy', false],
  ['Be\u0301ne\u0301teau™', 'Bénéteau™', false],
  ['12\u2003m\u200E\r\nnew', '12 m\nnew', false],
])('converts %j to %j', (text, expectedText, hasTransliteratedText) => {
  const converter = new TextConverter();

  expect(converter.convertContent(text)).toBe(expectedText);
  expect(converter.hasTransliteratedText).toBe(hasTransliteratedText);
});

it('converts nested text and keeps other values', () => {
  const getPadding = () => 4;

  expect(
    new TextConverter().convertContent({ body: [[{ text: '王', bold: true }]], getPadding }),
  ).toEqual({ body: [[{ text: 'Wang', bold: true }]], getPadding });
});
