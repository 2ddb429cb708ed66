import { boatSchema } from './boat';
import { DEFAULT_BOAT_FILTER, filterBoats, type BoatFilter } from './boatFilter';

const boats = [
  { id: 'unknown', make: 'Riva', createdAt: 3 },
  {
    id: 'sail',
    make: 'Bénéteau',
    model: 'Oceanis 46.1',
    type: 'sail',
    lengthM: 14,
    priceEur: 300,
    year: 2020,
    createdAt: 1,
  },
  {
    id: 'motor',
    make: 'azimut',
    name: 'Stella',
    type: 'motor',
    lengthM: 10,
    priceEur: 0,
    year: 2022,
    createdAt: 2,
  },
].map(fields => boatSchema.parse({ workgroupId: 'w', ...fields }));

function findIds(filter: Partial<BoatFilter>, query = ''): string[] {
  return filterBoats(boats, { ...DEFAULT_BOAT_FILTER, ...filter }, query).map(boat => boat.id);
}

it.each([
  ['recent', ['unknown', 'motor', 'sail']],
  ['title', ['motor', 'sail', 'unknown']],
  ['priceAscending', ['motor', 'sail', 'unknown']],
  ['priceDescending', ['sail', 'motor', 'unknown']],
  ['length', ['sail', 'motor', 'unknown']],
  ['year', ['motor', 'sail', 'unknown']],
] as const)('sorts by %s', (sortOrder, expectedIds) => {
  expect(findIds({ sortOrder })).toEqual(expectedIds);
});

it.each<[Partial<BoatFilter>, string[]]>([
  [{ types: ['sail', 'rib'] }, ['sail']],
  [{ lengthMinM: 14 }, ['sail']],
  [{ lengthMaxM: 10 }, ['motor']],
  [{ priceMinEur: 0, priceMaxEur: 300 }, ['motor', 'sail']],
])('filters by %j', (filter, expectedIds) => {
  expect(findIds(filter)).toEqual(expectedIds);
});

it.each([
  ['46 BENETEAU', 'sail'],
  ['oceanis46', 'sail'],
  ['stella', 'motor'],
])('finds a boat by "%s"', (query, expectedId) => {
  expect(findIds({}, query)).toEqual([expectedId]);
});
