import type { BoatType } from '../../src/domain/boat';
import { writeRecords } from '../writeRecords';
import { ACCOUNTS } from './accounts';
import { createSeedId } from './createSeedId';
import { getDateInDays, getTimeDaysAgo } from './relativeTime';

const SHOW_ROWS: [
  name: string,
  venue: string,
  stand: string,
  startsInDays: number,
  endsInDays: number,
][] = [
  ['Riviera Boat Days', 'Marina di Genova', 'Pontoon C, 14', -2, 3],
  ['Salone di Primavera', 'Arsenale, Venezia', 'Tesa 92', 108, 112],
  ['Autumn Yacht Week', 'Port Canto, Cannes', 'Jetty 117', -118, -113],
];

const VISIT_ROWS: [name: string, boatType: BoatType, boatId: string | null, ageInDays: number][] = [
  ['Tommaso Ferrari', 'motor', 'azimut-50-fly', 0.02],
  ['Ingrid Solberg', 'sail', 'grand-soleil-44', 0.08],
  ['Dario Costa', 'motor', 'azimut-50-fly', 0.95],
  ['Elena Galli', 'sail', 'dufour-390', 1],
  ['Hugo Lambert', 'catamaran', 'lagoon-42', 1.02],
  ['Martina Rinaldi', 'motor', 'azimut-50-fly', 1.05],
  ['Felix Baumann', 'catamaran', 'lagoon-42', 1.95],
  ['Serena Gatti', 'rib', null, 2],
];

export async function seedShows(): Promise<void> {
  const { workgroupId, id: byUserId } = ACCOUNTS.member;
  await writeRecords(
    'shows',
    SHOW_ROWS.map(([name, venue, stand, startsInDays, endsInDays]) => ({
      id: createSeedId(name),
      workgroupId,
      name,
      venue,
      stand,
      startDate: getDateInDays(startsInDays),
      endDate: getDateInDays(endsInDays),
      staffIds: [ACCOUNTS.admin.id, byUserId],
    })),
  );
  await writeRecords(
    'showVisits',
    VISIT_ROWS.map(([name, boatType, boatId, ageInDays]) => {
      const id = createSeedId(name);
      return {
        id,
        workgroupId,
        byUserId,
        name,
        boatId,
        showId: 'riviera-boat-days',
        email: `${id.replace('-', '.')}@example.com`,
        boatTypes: [boatType],
        at: getTimeDaysAgo(ageInDays),
      };
    }),
  );
}
