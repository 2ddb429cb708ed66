import Papa from 'papaparse';

/** Google's separator. In a cell that has it, commas and semicolons belong to the values. */
const EXPLICIT_SEPARATOR = ':::';
const SEPARATOR_PATTERN = /[,;|\n]/;
const PHONE_SEPARATOR_PATTERN = /[,;|\n/]| - /;
const MIN_PHONE_DIGIT_COUNT = 7;
const SPEC_LIST_FORMAT = { delimiter: ': ', newline: '\n' } as const;

export function splitList(text: string, separatorPattern = SEPARATOR_PATTERN): string[] {
  return text
    .split(text.includes(EXPLICIT_SEPARATOR) ? EXPLICIT_SEPARATOR : separatorPattern)
    .map(item => item.trim())
    .filter(Boolean);
}

/** The inverse of splitList and splitPhones. */
export function joinList(items: readonly string[]): string {
  const text = items.join(` ${EXPLICIT_SEPARATOR} `);
  return items.length === 1 && PHONE_SEPARATOR_PATTERN.test(text)
    ? `${text} ${EXPLICIT_SEPARATOR}`
    : text;
}

export function hasPhoneLength(text: string): boolean {
  return text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

/** Splits only into whole numbers, so `089 / 1234567` stays one phone. */
export function splitPhones(text: string): string[] {
  const phones = splitList(text, PHONE_SEPARATOR_PATTERN);
  return text.includes(EXPLICIT_SEPARATOR) || phones.every(hasPhoneLength)
    ? phones
    : splitList(text, /[;|\n]/);
}

/** Drops the display name of `Anna Berg <anna@example.com>`, and a `mailto:` prefix. */
export function splitEmails(text: string): string[] {
  return splitList(text, /[;|\n]|(?<=@[^\s,]{1,100}\.[^\s,]{2,20})[\s,/]+/).map(item =>
    (/<([^<>]+)>$/.exec(item)?.[1] ?? item).replace(/^mailto:/i, ''),
  );
}

/** Writes one `label: value` line for each spec. */
export function formatSpecList(specs: Record<string, string>): string {
  return Papa.unparse(Object.entries(specs), SPEC_LIST_FORMAT);
}

export function parseSpecList(text: string): [label: string, value: string][] {
  const { data } = Papa.parse<string[]>(text, { ...SPEC_LIST_FORMAT, skipEmptyLines: 'greedy' });
  // Trimming the cell removes the space after the last label when its value is empty.
  return data.map(([label = '', ...values]) => [
    values.length > 0 ? label : label.replace(/:$/, ''),
    values.join(': '),
  ]);
}
