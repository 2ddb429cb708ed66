import { activitySchema } from '../activity';
import { boatSchema } from '../boat';
import { contactSchema } from '../contact';
import { contactBoatLinkSchema } from '../contactBoatLink';
import { sortContacts } from '../sortContacts';
import { ContactSearchIndex, type SearchCache, type SearchSources } from './ContactSearchIndex';

const workgroupId = 'workgroup';

function createContact(name: string, fields: object = {}) {
  return contactSchema.parse({ id: name, workgroupId, name, ...fields });
}

function createNotes(text: string) {
  const note = activitySchema.parse({
    id: 'note',
    workgroupId,
    type: 'note',
    contactId: 'Silvia Fontana',
    at: 1,
    text,
  });
  return new Map([[note.id, note]]);
}

function createCache(): SearchCache {
  return { boatTypeLabels: new Map([['sail', 'Vela']]), entriesByContact: new WeakMap() };
}

const marco = createContact('Marco Rossi', { habits: { homePort: 'Lavagna' }, tags: ['VIP'] });
const sources: SearchSources = {
  country: 'IT',
  contacts: sortContacts([
    marco,
    createContact('Пётр Соколов', { emails: ['captain@example.com'] }),
    createContact('Bríd O’Connell', { phones: ['+1 (202) 555-0143'] }),
    createContact('Øyvind Hansen', { habits: { boatTypes: ['sail'], budgetMax: 350_000 } }),
    createContact('Jürgen Müßig', { phones: ['+49 151 23456789'] }),
    createContact('Silvia Fontana', { habits: { homePort: 'Lavagna' }, phones: ['335 555 0110'] }),
    createContact('anna Grossi'),
    createContact('Aldo Neri', { company: 'Rossi Impianti' }),
  ]),
  activitiesById: createNotes('Met her at the show: a dentist from Milan who is free on Fridays'),
  boatsById: new Map([
    [
      'linked',
      boatSchema.parse({ id: 'linked', workgroupId, make: 'Azimut', name: 'Stella Maris' }),
    ],
    [
      'owned',
      boatSchema.parse({ id: 'owned', workgroupId, make: 'Riva', ownerContactId: 'Aldo Neri' }),
    ],
  ]),
  linksById: new Map([
    [
      'link',
      contactBoatLinkSchema.parse({
        id: 'link',
        workgroupId,
        contactId: marco.id,
        boatId: 'linked',
        kind: 'interested',
      }),
    ],
  ]),
};

function searchNames(query: string, index = new ContactSearchIndex(sources, createCache())) {
  return index.search(query).contacts.map(contact => contact.name);
}

it.each([
  ['brid', 'Bríd O’Connell'],
  ['oconnell', 'Bríd O’Connell'],
  ["o'connell", 'Bríd O’Connell'],
  ['oyvind', 'Øyvind Hansen'],
  ['mussig', 'Jürgen Müßig'],
  ['петр', 'Пётр Соколов'],
  ['petr', 'Пётр Соколов'],
  ['rosis', 'Marco Rossi'],
  ['rosis lavagna', 'Marco Rossi'],
  ['rossi marco', 'Marco Rossi'],
  ['2025550143', 'Bríd O’Connell'],
  ['555 0143', 'Bríd O’Connell'],
  ['0151 2345', 'Jürgen Müßig'],
  ['0049 151 23456789', 'Jürgen Müßig'],
  ['+39 335 555 0110', 'Silvia Fontana'],
  ['dentist lavagna', 'Silvia Fontana'],
  ['Captain@Example.com', 'Пётр Соколов'],
  ['impianti', 'Aldo Neri'],
  ['vela', 'Øyvind Hansen'],
  ['350.000', 'Øyvind Hansen'],
  ['vip', 'Marco Rossi'],
  ['stella maris', 'Marco Rossi'],
  ['riva', 'Aldo Neri'],
])('resolves the query "%s" to %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it('requires every word to match', () => {
  expect(searchNames('dentist azimut')).toEqual([]);
});

it('ranks the start of a name, then the inside of a name, then other fields', () => {
  expect(searchNames('rossi')).toEqual(['Marco Rossi', 'anna Grossi', 'Aldo Neri']);
});

it('lists every contact alphabetically for a query with no words', () => {
  expect(searchNames(' (* ')).toEqual([
    'Aldo Neri',
    'anna Grossi',
    'Bríd O’Connell',
    'Jürgen Müßig',
    'Marco Rossi',
    'Øyvind Hansen',
    'Silvia Fontana',
    'Пётр Соколов',
  ]);
});

it.each([
  ['dentist lavagna', ['…show: a dentist from Milan who is…', 'Lavagna']],
  ['555 0143', ['+1 (202) 555-0143']],
  ['silvia', []],
])('returns the text outside the name that matched "%s"', (query, expectedExcerpts) => {
  const { contacts, getExcerpts } = new ContactSearchIndex(sources, createCache()).search(query);

  expect(contacts.map(getExcerpts)).toEqual([expectedExcerpts]);
});

describe('after a note is edited', () => {
  const editedSources = { ...sources, activitiesById: createNotes('A lawyer') };

  it('finds the new text and not the previous text', () => {
    const cache = createCache();
    new ContactSearchIndex(sources, cache).indexContacts(Infinity);

    const index = new ContactSearchIndex(editedSources, cache);

    expect(searchNames('lawyer', index)).toEqual(['Silvia Fontana']);
    expect(searchNames('dentist', index)).toEqual([]);
  });

  it('reuses the entries of other contacts', () => {
    const cache = createCache();
    new ContactSearchIndex(sources, cache).indexContacts(Infinity);
    const previousEntry = cache.entriesByContact.get(marco);

    new ContactSearchIndex(editedSources, cache).indexContacts(Infinity);

    expect(previousEntry).toBeDefined();
    expect(cache.entriesByContact.get(marco)).toBe(previousEntry);
  });
});

it.each([
  ['ro', 'rossi imp', ['Aldo Neri']],
  ['rossi', 'si', ['Silvia Fontana', 'anna Grossi', 'Jürgen Müßig', 'Marco Rossi', 'Aldo Neri']],
  ['rosi', 'rosis', ['Marco Rossi']],
])(
  'does not let the previous query "%s" change the results of "%s"',
  (previousQuery, query, expectedNames) => {
    const index = new ContactSearchIndex(sources, createCache());
    index.search(previousQuery);

    expect(index.search(query).contacts.map(({ name }) => name)).toEqual(expectedNames);
  },
);
