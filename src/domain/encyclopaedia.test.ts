import { boatSchema } from './boat';
import { findOwnProposals, modelSpecsSchema, planSpecFill } from './encyclopaedia';

it('fills only empty fields, and keeps zero', () => {
  const current = modelSpecsSchema.parse({ make: ' ', lengthM: 14, fuelL: 0 });
  const proposed = modelSpecsSchema.parse({ make: 'Hanse', lengthM: 14.6, beamM: 4.5, fuelL: 200 });

  expect(planSpecFill(current, proposed)).toEqual({
    filledFields: ['make', 'beamM'],
    keptFields: ['lengthM', 'fuelL'],
    changes: { make: 'Hanse', beamM: 4.5 },
  });
});

it.each([
  ['beneteau oceanis 46', 1],
  ['OCEANIS461', 1],
  ['46 bénéteau', 1],
  ['bene teau', 1],
  ['oceanis 6', 0],
  ['?', 0],
])('matches the query "%s" with %i own boats', (query, expectedCount) => {
  const boat = boatSchema.parse({
    id: 'a',
    workgroupId: 'w',
    make: 'Bénéteau',
    model: 'Oceanis 46.1',
  });

  expect(findOwnProposals([boat], query)).toHaveLength(expectedCount);
});
