import type { Card } from '../../src/domain/card';
import { createDefaultBoard } from '../../src/domain/defaultBoard';
import { writeRecords } from '../writeRecords';
import { WORKGROUPS } from './accounts';
import { createSeedId } from './createSeedId';
import { getDateInDays } from './relativeTime';

type CardRow = [
  columnId: string,
  title: string,
  contactId: string,
  boatId: string | null,
  valueEur: number,
  ownerUserId: string,
  priority: Card['priority'],
  dueInDays: number | null,
];

// prettier-ignore
const CARD_ROWS: CardRow[] = [
  ['enquiry', 'First boat for the family', 'lena-brandt', 'axopar-37-sun-top', 239_000, 'giulia', 'normal', 3],
  ['enquiry', 'Catamaran for charter', 'francesca-romano', 'lagoon-42', 465_000, 'sara', 'high', 12],
  ['enquiry', 'Tender for next season', 'giorgio-colombo', null, 70_000, 'giulia', 'low', null],
  ['enquiry', 'Blue-water cruiser', 'oyvind-hansen', 'hallberg-rassy-412', 425_000, 'luca', 'normal', 21],
  ['viewing', 'Viewing in Portofino', 'alessandro-ricci', 'azimut-50-fly', 690_000, 'giulia', 'high', 1],
  ['viewing', 'Second visit with skipper', 'jurgen-mussig', 'hanse-458', 268_000, 'luca', 'normal', 6],
  ['viewing', 'Video tour', 'charlotte-hughes', 'absolute-navetta-52', 820_000, 'giulia', 'normal', -2],
  ['offer', 'Sea trial and survey', 'marco-rossi', 'prestige-420', 248_000, 'giulia', 'high', 0],
  ['offer', 'Deposit received', 'anke-visser', 'beneteau-oceanis-46-1', 315_000, 'giulia', 'high', 4],
  ['offer', 'Counter-offer sent', 'julien-moreau', 'cranchi-m44-ht', 280_000, 'giulia', 'normal', 16],
  ['contract', 'Closing at the notary', 'katharina-vogel', 'ferretti-550', 850_000, 'luca', 'high', 9],
  ['contract', 'Leasing approval', 'camille-girard', 'dufour-390', 181_000, 'sara', 'normal', 14],
  ['won', 'Delivered in Lavagna', 'matteo-greco', 'sessa-c38', 158_000, 'giulia', 'normal', null],
  ['won', 'Fleet purchase', 'carlos-navarro', 'bali-4-2', 505_000, 'luca', 'normal', null],
  ['lost', 'Bought a new boat instead', 'james-whitaker', 'sunseeker-predator-57', 795_000, 'giulia', 'low', null],
];

const workgroupId = WORKGROUPS.brokerage.id;
export const SEED_BOARD_ID = `${workgroupId}-sales`;

export async function seedDeals(): Promise<void> {
  await writeRecords('boards', [
    {
      ...createDefaultBoard('en'),
      id: 'new-boats',
      name: 'New boats',
      workgroupId,
      createdAt: Date.now(),
    },
  ]);
  await writeRecords(
    `boards/${SEED_BOARD_ID}/cards`,
    CARD_ROWS.map(
      (
        [columnId, title, contactId, boatId, valueEur, ownerUserId, priority, dueInDays],
        order,
      ) => ({
        ...{
          workgroupId,
          columnId,
          title,
          contactId,
          boatId,
          valueEur,
          ownerUserId,
          priority,
          order,
        },
        id: createSeedId(title),
        boardId: SEED_BOARD_ID,
        deadline: dueInDays === null ? null : getDateInDays(dueInDays),
      }),
    ),
  );
}
