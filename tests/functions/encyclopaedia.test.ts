import { adminFirestore } from '../../dev/adminFirestore';
import { indexSharedBoat } from '../../functions/src/encyclopaedia/indexSharedBoat';
import { searchEncyclopaedia } from '../../functions/src/encyclopaedia/searchEncyclopaedia';
import { createSearchKeys } from '../../functions/src/encyclopaedia/searchKeys';
import { storeEncyclopaediaEntries } from '../../functions/src/encyclopaedia/storeEncyclopaediaEntries';
import { searchEncyclopaediaContract } from '../../src/domain/encyclopaedia';
import { callAs } from '../support/devices';
import { createAdmin, createBoat, createTestId, fetchServerDocument } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

const ENTRIES = [
  { make: 'Côtière', model: 'Sea Wanderer 46.1', beamM: 4.5 },
  { make: 'Côtière', model: 'Sea Wanderer 38', beamM: 4 },
];

async function searchModels(query: string): Promise<string[]> {
  return (await searchEncyclopaedia('caller', query)).map(({ specs }) => specs.model);
}

beforeAll(() => storeEncyclopaediaEntries(ENTRIES));

describe('entries', () => {
  it.each([
    'cotiere sea wanderer 46',
    '  CÔTIÈRE   seawanderer46.1',
    'wanderer 461',
    '46 cotiere',
    'coti ere sea wan derer 4',
  ])('finds a model by "%s"', async query => {
    expect(await searchModels(query)).toEqual(['Sea Wanderer 46.1']);
  });

  it.each(['', ' ./ ', 'cotiere 99'])('finds nothing by "%s"', async query => {
    expect(await searchModels(query)).toEqual([]);
  });

  it('replaces an entry that is stored again', async () => {
    await storeEncyclopaediaEntries(ENTRIES);

    expect(await searchModels('cotiere')).toEqual(['Sea Wanderer 38', 'Sea Wanderer 46.1']);
  });

  it('returns at most 20 entries', async () => {
    await storeEncyclopaediaEntries(
      Array.from({ length: 25 }, (_, index) => ({ make: 'Plentycraft', model: String(index) })),
    );

    expect(await searchModels('plentycraft')).toHaveLength(20);
  });
});

describe('marketplace boats', () => {
  it("proposes another workgroup's shared boat and names its lister", async () => {
    const [user, lister] = await Promise.all([createAdmin(), createAdmin()]);
    const { model } = await createBoat(lister, {
      model: createTestId(),
      sharedToMarketplace: true,
    });
    await waitUntil(async () => expect(await searchModels(model)).toHaveLength(1));

    const { proposals } = await callAs(user, searchEncyclopaediaContract, { query: model });

    expect(proposals).toMatchObject([
      { source: 'marketplace', sourceName: 'Test Yachts', specs: { lengthM: 12 } },
    ]);
  });

  it.each([
    { sharedToMarketplace: false, status: 'available' },
    { sharedToMarketplace: true, status: 'draft' },
    { sharedToMarketplace: true, status: 'sold' },
  ] as const)('hides a boat with %j even while the index lists it', async fields => {
    const { id, model } = await createBoat(await createAdmin(), {
      model: createTestId(),
      ...fields,
    });
    await adminFirestore.doc(`sharedBoatIndex/${id}`).set({ searchKeys: createSearchKeys(model) });

    expect(await searchModels(model)).toEqual([]);
  });

  it('leaves an unshared boat out of the index when an earlier event is delivered again', async () => {
    const { id } = await createBoat(await createAdmin(), {
      model: createTestId(),
      sharedToMarketplace: true,
    });
    await indexSharedBoat(id);

    await adminFirestore.doc(`boats/${id}`).update({ sharedToMarketplace: false });
    await indexSharedBoat(id);

    expect(await fetchServerDocument(`sharedBoatIndex/${id}`)).toBeUndefined();
  });
});
