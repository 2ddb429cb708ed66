import { EMPTY_BOAT_INPUT, type BoatStatus, type BoatType } from '../../src/domain/boat';
import { createMediaPath } from '../../src/domain/media';
import { uploadFakeMedia } from '../fakes/createFakeMediaStore';
import { writeRecords } from '../writeRecords';
import { ACCOUNTS } from './accounts';
import { createSeedId } from './createSeedId';
import { getTimeDaysAgo } from './relativeTime';
import { renderBoatIllustration } from './renderBoatIllustration';

export type BoatRow = [
  make: string,
  model: string,
  name: string,
  type: BoatType,
  year: number,
  lengthM: number,
  beamM: number,
  engines: string,
  berths: number,
  priceEur: number,
  town: string,
  country: string,
  status: BoatStatus,
];

// prettier-ignore
const BOAT_ROWS: BoatRow[] = [
  ['Azimut', '50 Fly', 'Stella Maris', 'motor', 2019, 15.88, 4.65, '2 × 670 hp', 6, 690_000, 'Portofino', 'IT', 'available'],
  ['Bénéteau', 'Oceanis 46.1', 'Mistral', 'sail', 2021, 14.6, 4.5, '1 × 57 hp', 8, 315_000, 'Antibes', 'FR', 'under_offer'],
  ['Prestige', '420', 'Alba Chiara', 'motor', 2017, 13.06, 4.1, '2 × 380 hp', 4, 248_000, 'Lavagna', 'IT', 'available'],
  ['Lagoon', '42', 'Due Lune', 'catamaran', 2020, 12.8, 7.7, '2 × 57 hp', 8, 465_000, 'Olbia', 'IT', 'available'],
  ['Cranchi', 'M44 HT', 'Libeccio', 'motor', 2016, 13.82, 4.06, '2 × 370 hp', 4, 295_000, 'Rapallo', 'IT', 'available'],
  ['Capelli', 'Tempest 900', '', 'rib', 2022, 9.55, 3.3, '2 × 250 hp', 0, 128_000, 'Chiavari', 'IT', 'available'],
  ['Hallberg-Rassy', '412', 'Freja', 'sail', 2015, 12.61, 4.11, '1 × 75 hp', 6, 425_000, 'Kiel', 'DE', 'available'],
  ['Riva', 'Aquariva Super', 'Dolce Vita', 'motor', 2018, 10.07, 2.8, '2 × 380 hp', 2, 540_000, 'Sarnico', 'IT', 'available'],
  ['Jeanneau', 'Sun Odyssey 410', 'Petite Brise', 'sail', 2020, 12.35, 3.99, '1 × 45 hp', 6, 219_000, 'La Spezia', 'IT', 'available'],
  ['Princess', 'F55', 'Serendipity', 'motor', 2021, 17.65, 4.87, '2 × 900 hp', 6, 1_450_000, 'Palma', 'ES', 'available'],
  ['Bavaria', 'Cruiser 37', 'Windspiel', 'sail', 2017, 11.3, 3.67, '1 × 30 hp', 6, 112_000, 'Genova', 'IT', 'available'],
  ['Fountaine Pajot', 'Elba 45', 'Calypso', 'catamaran', 2022, 13.45, 7.55, '2 × 60 hp', 8, 735_000, 'Cannes', 'FR', 'available'],
  ['Ferretti', '550', 'Aurora', 'motor', 2018, 17.42, 4.82, '2 × 715 hp', 6, 880_000, 'Viareggio', 'IT', 'under_offer'],
  ['Axopar', '37 Sun-Top', '', 'motor', 2023, 11.5, 3.35, '2 × 300 hp', 2, 239_000, 'Lavagna', 'IT', 'available'],
  ['Grand Soleil', '44', 'Tramontana', 'sail', 2022, 13.4, 4.3, '1 × 60 hp', 6, 489_000, 'Punta Ala', 'IT', 'available'],
  ['Absolute', 'Navetta 52', 'Orizzonte', 'motor', 2019, 16, 4.65, '2 × 435 hp', 6, 820_000, 'Varazze', 'IT', 'available'],
  ['Zodiac', 'Medline 7.5', '', 'rib', 2021, 7.34, 2.9, '1 × 250 hp', 0, 64_500, 'Sanremo', 'IT', 'available'],
  ['Dufour', '390', 'Marguerite', 'sail', 2021, 11.94, 3.99, '1 × 40 hp', 6, 185_000, 'Toulon', 'FR', 'available'],
  ['Linssen', 'Grand Sturdy 40', 'Zeearend', 'motor', 2016, 12.85, 4.3, '1 × 110 hp', 4, 349_000, 'Roermond', 'NL', 'available'],
  ['Sunseeker', 'Predator 57', 'Black Pearl', 'motor', 2017, 18.24, 4.7, '2 × 900 hp', 6, 795_000, 'Monaco', 'MC', 'available'],
  ['Hanse', '458', 'Nordlicht', 'sail', 2019, 14.04, 4.38, '1 × 57 hp', 6, 268_000, 'Split', 'HR', 'available'],
  ['Sessa', 'C38', 'Gioia', 'motor', 2014, 11.7, 3.8, '2 × 260 hp', 4, 165_000, 'Lavagna', 'IT', 'sold'],
  ['Bali', '4.2', 'Isola', 'catamaran', 2022, 12.85, 7.07, '2 × 45 hp', 8, 520_000, 'Salerno', 'IT', 'sold'],
  ['Pardo', '38', '', 'motor', 2021, 11.56, 3.6, '2 × 380 hp', 2, 455_000, 'Santa Margherita Ligure', 'IT', 'draft'],
  ['Solaris', '47', '', 'sail', 2018, 14.35, 4.36, '1 × 75 hp', 6, 575_000, 'Trieste', 'IT', 'draft'],
];

/** Has only an Italian description, which an Open Marine portal refuses. */
export const UNTRANSLATED_BOAT_ID = 'cranchi-m44-ht';

const OWNER_CONTACT_IDS = ['paolo-bianchi', 'henri-lefevre', 'elena-galli', 'thomas-keller'];

/** Returns a boat record with uploaded illustrations. `index` varies the pictures and the age. */
export async function createSeedBoat(
  row: BoatRow,
  index: number,
  lister: { id: string; workgroupId: string },
) {
  const [
    make,
    model,
    name,
    type,
    year,
    lengthM,
    beamM,
    engines,
    berths,
    priceEur,
    town,
    country,
    status,
  ] = row;
  const id = createSeedId(`${make} ${model}`);
  const photoCount = status === 'draft' ? 0 : 4 - (index % 3);
  const photos = await Promise.all(
    Array.from({ length: photoCount }, async (_, order) => {
      const image = await renderBoatIllustration(type, index, order);
      const path = createMediaPath(
        lister.workgroupId,
        `boats/${id}`,
        `seedIllustration000${order}`,
        'jpg',
      );
      return { url: await uploadFakeMedia(path, image.toString('base64')), order };
    }),
  );
  return {
    ...EMPTY_BOAT_INPUT,
    ...{
      id,
      make,
      model,
      name,
      type,
      year,
      lengthM,
      beamM,
      engines,
      berths,
      priceEur,
      status,
      photos,
    },
    workgroupId: lister.workgroupId,
    listerUserId: lister.id,
    condition: 'used',
    fuel: type === 'rib' ? 'petrol' : 'diesel',
    vatStatus: index % 5 === 3 ? 'not_paid' : 'paid',
    location: { town, country },
    description: {
      en: `A carefully kept ${year} ${make} ${model}, professionally maintained and never chartered. Engines serviced and antifouling renewed last spring. She lies in ${town} and can be viewed at short notice.`,
      it: `${make} ${model} del ${year}, tenuta con cura e mai usata per charter. Tagliando motori e antivegetativa eseguiti la scorsa primavera. Visibile a ${town} con breve preavviso.`,
      de: `Sehr gepflegte ${make} ${model} aus ${year}, nie verchartert. Motorservice und Antifouling im letzten Frühjahr. Das Boot liegt in ${town} und kann kurzfristig besichtigt werden.`,
    },
    specs: {
      'Engine hours': String(180 + index * 35),
      Hull: 'GRP',
      Navigation: 'Plotter, autopilot, AIS',
    },
    sharedToMarketplace: false,
    createdAt: getTimeDaysAgo(2 + index * 6),
  };
}

export async function seedBoats(): Promise<void> {
  const boats = await Promise.all(
    BOAT_ROWS.map((row, index) =>
      createSeedBoat(row, index, index % 3 === 1 ? ACCOUNTS.member : ACCOUNTS.admin),
    ),
  );
  await writeRecords(
    'boats',
    boats.map((boat, index) => ({
      ...boat,
      ownerContactId: OWNER_CONTACT_IDS[index] ?? null,
      description:
        boat.id === UNTRANSLATED_BOAT_ID ? { it: boat.description.it } : boat.description,
    })),
  );
}
