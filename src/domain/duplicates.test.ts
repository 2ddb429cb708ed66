import { findDuplicates, type ContactIdentity } from './duplicates';

const existingContact = {
  name: 'Niccolò Rossi',
  phones: ['+39 335 555 0110'],
  emails: ['nico@example.com'],
};

it.each<[string, Partial<ContactIdentity>, boolean]>([
  ['the same email in another case', { emails: [' NICO@Example.com'] }, true],
  ['the same name and a national phone', { name: 'Niccolò Rossi', phones: ['335-5550110'] }, true],
  [
    'a reordered name and a 00 prefix',
    { name: 'ROSSI, Niccolo', phones: ['0039 3355550110'] },
    true,
  ],
  ['the same phone alone', { phones: ['+39 335 555 0110'] }, false],
  ['the same name alone', { name: 'Niccolò Rossi' }, false],
  [
    'the same digits in another country',
    { name: 'Niccolò Rossi', phones: ['+49 335 555 0110'] },
    false,
  ],
])('decides whether %s is a duplicate', (_description, fields, isDuplicate) => {
  const candidate = { name: 'Anna Neri', phones: [], emails: [], ...fields };

  expect(findDuplicates(candidate, [existingContact], 'IT').length > 0).toBe(isDuplicate);
});
