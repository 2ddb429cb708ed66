import type { Optional } from '../../src/domain/priceList';
import { calculateQuoteTotals } from '../../src/domain/quoteTotals';
import { writeRecords } from '../writeRecords';
import { ACCOUNTS } from './accounts';
import { createSeedId } from './createSeedId';
import { getDateInDays, getTimeDaysAgo } from './relativeTime';

const { admin, member } = ACCOUNTS;

const OPTIONALS: Optional[] = [
  { code: 'TEC-01', label: 'Bow thruster', priceEur: 5_000 },
  { code: 'DEC-01', label: 'Teak cockpit', priceEur: 7_400 },
  { code: 'DEC-02', label: 'Electric windlass', priceEur: 2_150 },
  { code: 'DEC-03', label: 'Bimini top with stainless steel frame', priceEur: 3_280 },
  { code: 'NAV-01', label: 'Navigation pack: 12″ plotter, VHF and AIS', priceEur: 6_900 },
  { code: 'NAV-02', label: 'Autopilot', priceEur: 4_350 },
  { code: 'COM-01', label: 'Cockpit refrigerator', priceEur: 1_490 },
  { code: 'COM-02', label: 'Air conditioning', priceEur: 11_800 },
  { code: 'COM-03', label: 'Premium sound system', priceEur: 2_760 },
  { code: 'TEC-02', label: 'Generator, 4 kW', priceEur: 12_500 },
  { code: 'TEC-03', label: 'Underwater lights', priceEur: 1_950 },
  { code: 'FIN-01', label: 'Hull in midnight blue', priceEur: 4_800 },
];

function createPriceList(
  shipyard: string,
  model: string,
  basePriceEur: number,
  validDayCount: number,
) {
  return {
    id: createSeedId(`${shipyard} ${model}`),
    workgroupId: admin.workgroupId,
    shipyard,
    model,
    basePriceEur,
    currency: 'EUR',
    validFrom: getDateInDays(validDayCount - 364),
    validUntil: getDateInDays(validDayCount),
    optionals: OPTIONALS,
    createdAt: getTimeDaysAgo(90),
  };
}

const open28 = createPriceList('Levante', '28 Open', 100_000, 230);
const coupe36 = createPriceList('Levante', '36 Coupé', 285_000, 230);
const fly44 = createPriceList('Levante', '44 Fly', 612_000, 230);
const cruiser40 = createPriceList('Tramontana', '40 Cruiser', 238_500, -12);

const QUOTE_ROWS = [
  ['k7m2qd', 'Lena Brandt', 'de', coupe36, 'draft', admin, 1],
  ['r4t8xa', 'Julien Moreau', 'fr', fly44, 'sent', admin, 4],
  ['b9w3ne', 'Пётр Соколов', 'ru', fly44, 'sent', member, 9],
  ['f2h6zc', 'Marco Rossi', 'it', open28, 'sent', admin, 26],
  ['p5v1sj', 'Anke Visser', 'nl', cruiser40, 'accepted', admin, 33],
  ['d8y4lu', 'James Whitaker', 'en', coupe36, 'rejected', member, 48],
] as const;

export async function seedQuotes(): Promise<void> {
  const quotes = QUOTE_ROWS.map(
    ([id, contactName, lang, priceList, status, owner, ageInDays], index) => {
      const amounts = {
        basePriceEur: priceList.basePriceEur,
        optionals: OPTIONALS.filter((_, optionalIndex) => (optionalIndex + index) % 3 === 0),
        customLines: [{ label: 'Delivery and launch in Lavagna', priceEur: 3_500 }],
        discountPct: index % 2 === 0 ? 5 : 7.5,
        vatPct: 22,
      };
      return {
        ...amounts,
        id,
        workgroupId: owner.workgroupId,
        ownerUserId: owner.id,
        status,
        lang,
        contactId: createSeedId(contactName),
        contactName,
        priceListId: priceList.id,
        shipyard: priceList.shipyard,
        model: priceList.model,
        selectedOptionals: amounts.optionals.map(({ code }) => code),
        totalEur: calculateQuoteTotals(amounts).totalEur,
        issueDate: getDateInDays(-ageInDays),
        createdAt: getTimeDaysAgo(ageInDays),
      };
    },
  );
  await writeRecords('priceLists', [open28, coupe36, fly44, cruiser40]);
  await writeRecords('quotes', quotes);
}
