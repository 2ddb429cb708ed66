import fc from 'fast-check';
import { contactSchema } from '../../domain/contact';
import { applyWrite } from './applyWrite';
import { diffFields } from './diffFields';

it('returns no change for equal values', () => {
  expect(diffFields({ name: 'A', tags: ['x'] }, { name: 'A', tags: ['x'] })).toEqual([]);
});

it('addresses one entry of a map by its field path', () => {
  expect(
    diffFields(
      { specs: { 'No. of cabins': '2', Hull: 'GRP' } },
      { specs: { 'No. of cabins': '3', Hull: 'GRP' } },
    ),
  ).toEqual([{ operation: 'set', path: ['specs', 'No. of cabins'], value: '3' }]);
});

it('sends only the added and removed elements of a string array', () => {
  expect(diffFields({ tags: ['a', 'b'] }, { tags: ['b', 'c'] })).toEqual([
    { operation: 'arrayRemove', path: ['tags'], values: ['a'] },
    { operation: 'arrayUnion', path: ['tags'], values: ['c'] },
  ]);
});

it('produces changes that turn any record into the edited one', () => {
  const fields = fc.record({
    name: fc.string(),
    phones: fc.shuffledSubarray(['1', '2', '3', '4']),
    habits: fc.record({ budgetMax: fc.option(fc.nat()), homePort: fc.string() }),
  });
  const contacts = fields.map(values =>
    contactSchema.parse({ ...values, id: 'c', workgroupId: 'w' }),
  );
  const property = fc.property(contacts, contacts, (before, after) => {
    const changes = diffFields(before, after);
    expect(
      applyWrite(before, { kind: 'update', collection: 'contacts', id: 'c', changes }, 'w'),
    ).toEqual(after);
  });
  fc.assert(property, { seed: 1 });
});
