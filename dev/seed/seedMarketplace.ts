import { addUpdatedAt } from '../../functions/src/shared/records';
import type { Berth } from '../../src/domain/berth';
import { getNetworkOfferId } from '../../src/domain/networkOffer';
import { adminFirestore } from '../adminFirestore';
import { writeRecords } from '../writeRecords';
import { ACCOUNTS } from './accounts';
import { createSeedId } from './createSeedId';
import { createSeedBoat, type BoatRow } from './seedBoats';

// prettier-ignore
const PARTNER_BOAT_ROWS: BoatRow[] = [
  ['Jeanneau', 'Leader 40', 'Belle Rive', 'motor', 2018, 12.3, 3.62, '2 × 370 hp', 4, 255_000, 'Antibes', 'FR', 'available'],
  ['Amel', '50', 'Grand Large', 'sail', 2020, 16.47, 4.79, '1 × 110 hp', 6, 980_000, 'Hyères', 'FR', 'available'],
  ['Nautitech', '44 Open', 'Alizé', 'catamaran', 2023, 13.3, 7.36, '2 × 50 hp', 8, 690_000, 'La Grande-Motte', 'FR', 'available'],
  ['Fairline', 'Targa 53', 'Cap Ferrat', 'motor', 2019, 16.94, 4.52, '2 × 725 hp', 6, 860_000, 'Nice', 'FR', 'under_offer'],
];

type BerthRow = [
  lister: keyof typeof ACCOUNTS,
  marina: string,
  code: string,
  lengthM: number,
  widthM: number,
  priceEur: number,
  rentPeriod: Berth['rentPeriod'],
  sharedToMarketplace: boolean,
];

const BERTH_ROWS: BerthRow[] = [
  ['admin', 'Porto di Lavagna', 'F-24', 14, 4.5, 95_000, null, true],
  ['admin', 'Porto di Lavagna', 'C-08', 10, 3.5, 5_400, 'season', false],
  ['member', 'Marina di Varazze', 'B-112', 18, 5.5, 240_000, null, false],
  ['member', 'Marina di Chiavari', 'D-31', 12, 4, 950, 'month', true],
  ['admin', 'Porto Mirabello', 'M-7', 15, 8, 21_000, 'year', false],
  ['partner', 'Port Vauban', '1436', 16, 5, 310_000, null, true],
  ['partner', 'Port Camille Rayon', 'G-18', 13, 4.3, 120, 'day', true],
];

export async function seedMarketplace(): Promise<void> {
  const { workgroupId } = ACCOUNTS.admin;
  const partnerBoats = await Promise.all(
    PARTNER_BOAT_ROWS.map(async (row, index) => ({
      ...(await createSeedBoat(row, index + 1, ACCOUNTS.partner)),
      sharedToMarketplace: true,
    })),
  );
  await writeRecords('boats', partnerBoats);
  await writeRecords(
    'networkOffers',
    partnerBoats.slice(0, 1).map(boat => ({
      id: getNetworkOfferId(workgroupId, boat.id),
      workgroupId,
      boatId: boat.id,
      boat,
    })),
  );
  for (const boatId of ['azimut-50-fly', 'lagoon-42']) {
    await adminFirestore.doc(`boats/${boatId}`).update(addUpdatedAt({ sharedToMarketplace: true }));
  }
  await writeRecords(
    'berths',
    BERTH_ROWS.map(
      ([lister, marina, code, lengthM, widthM, priceEur, rentPeriod, sharedToMarketplace]) => ({
        ...{ marina, code, lengthM, widthM, priceEur, rentPeriod, sharedToMarketplace },
        id: createSeedId(`berth ${code}`),
        mode: rentPeriod ? 'rent' : 'sale',
        workgroupId: ACCOUNTS[lister].workgroupId,
        listerUserId: ACCOUNTS[lister].id,
      }),
    ),
  );
}
