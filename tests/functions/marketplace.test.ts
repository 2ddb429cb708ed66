import { doc, getDoc } from 'firebase/firestore/lite';
import { adminFirestore } from '../../dev/adminFirestore';
import {
  refreshNetworkOffer,
  refreshOffersOfBoat,
} from '../../functions/src/marketplace/refreshNetworkOffer';
import { addUpdatedAt } from '../../functions/src/shared/records';
import { getMarketplaceListerContract } from '../../src/domain/marketplace';
import { callAs } from '../support/devices';
import {
  createAdmin,
  createBoat,
  createContact,
  createMember,
  createRecord,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { createBerth } from '../support/marketplace';
import { canUpdate, connectAs, isAllowed } from '../support/rules';
import { waitUntil } from '../support/waitUntil';

let lister: TestUser;
let broker: TestUser;

beforeEach(async () => {
  [lister, broker] = await Promise.all([createAdmin(), createAdmin()]);
});

function canRead(path: string): Promise<boolean> {
  return isAllowed(getDoc(doc(connectAs(broker), path)));
}

describe('another workgroup', () => {
  it('reads a shared boat', async () => {
    const boat = await createBoat(lister, { sharedToMarketplace: true });

    expect(await canRead(`boats/${boat.id}`)).toBe(true);
  });

  it('cannot write a shared boat', async () => {
    const boat = await createBoat(lister, { sharedToMarketplace: true });

    expect(await canUpdate(broker, `boats/${boat.id}`, { priceEur: 1 })).toBe(false);
  });

  it.each([
    { sharedToMarketplace: false },
    { sharedToMarketplace: true, status: 'draft' },
    { sharedToMarketplace: true, status: 'sold' },
  ] as const)('cannot read a boat with %j', async fields => {
    const boat = await createBoat(lister, fields);

    expect(await canRead(`boats/${boat.id}`)).toBe(false);
  });

  it('cannot read the contact who owns a shared boat', async () => {
    const owner = await createContact(lister);
    await createBoat(lister, { sharedToMarketplace: true, ownerContactId: owner.id });

    expect(await canRead(`contacts/${owner.id}`)).toBe(false);
  });

  it('cannot write a shared berth', async () => {
    const berth = await createBerth(lister, { sharedToMarketplace: true });

    expect(await canUpdate(broker, `berths/${berth.id}`, { priceEur: 1 })).toBe(false);
  });
});

describe('a network offer', () => {
  async function offerSharedBoat() {
    const boat = await createBoat(lister, { sharedToMarketplace: true });
    await createRecord('networkOffers', broker, { boatId: boat.id });
    await refreshOffersOfBoat(boat.id);
    return { boatReference: adminFirestore.doc(`boats/${boat.id}`) };
  }

  it("follows the lister's changes", async () => {
    const { boatReference } = await offerSharedBoat();

    await boatReference.update(addUpdatedAt({ priceEur: 199_000 }));

    await waitUntil(async () =>
      expect(await fetchServerRecords('networkOffers', broker)).toMatchObject([
        { boat: { priceEur: 199_000 } },
      ]),
    );
  });

  it.each([{ status: 'sold' }, { sharedToMarketplace: false }])(
    'is deleted after the change %j',
    async fields => {
      const { boatReference } = await offerSharedBoat();

      await boatReference.update(addUpdatedAt(fields));

      await waitUntil(async () =>
        expect(await fetchServerRecords('networkOffers', broker)).toEqual([]),
      );
    },
  );

  it('stays deleted when an earlier event is delivered late', async () => {
    const { boatReference } = await offerSharedBoat();
    await boatReference.update(addUpdatedAt({ status: 'sold' }));

    await refreshOffersOfBoat(boatReference.id);
    await refreshOffersOfBoat(boatReference.id);

    expect(await fetchServerRecords('networkOffers', broker)).toEqual([]);
  });

  it('is not written again when its event is repeated', async () => {
    await offerSharedBoat();
    const [offer] = await fetchServerRecords('networkOffers', broker);

    await refreshNetworkOffer(adminFirestore.doc(`networkOffers/${String(offer?.id)}`));

    expect(await fetchServerRecords('networkOffers', broker)).toEqual([offer]);
  });

  it('is deleted when it names a private boat', async () => {
    const boat = await createBoat(lister);

    await createRecord('networkOffers', broker, { boatId: boat.id });

    await waitUntil(async () =>
      expect(await fetchServerRecords('networkOffers', broker)).toEqual([]),
    );
  });
});

describe('getMarketplaceLister', () => {
  it('names an admin when the lister is inactive', async () => {
    const { id } = await createBerth(await createMember(lister, { active: false }), {
      sharedToMarketplace: true,
    });

    expect(
      await callAs(broker, getMarketplaceListerContract, { collection: 'berths', id }),
    ).toEqual({ userId: lister.id, name: 'Giulia Conti', company: 'Test Yachts' });
  });

  it('refuses a private boat', async () => {
    const { id } = await createBoat(lister);

    await expect(
      callAs(broker, getMarketplaceListerContract, { collection: 'boats', id }),
    ).rejects.toMatchObject({ code: 'functions/not-found' });
  });
});
