import type { Activity } from '../../../src/domain/activity';
import { getBoatTitle, type Boat } from '../../../src/domain/boat';
import type { Contact } from '../../../src/domain/contact';
import { LOCALES, type Locale } from '../../../src/domain/locale';
import { formatCsv } from './csv';
import { formatSpecList, joinList } from './values/lists';

type CellValue = string | number | null | undefined;

interface ExportContext {
  locale: Locale;
  emailsByUserId: ReadonlyMap<string, string>;
}

function formatCell(value: CellValue): string {
  if (typeof value !== 'number') return value ?? '';
  // A fourth decimal keeps 1.234 from being read as a grouped 1,234.
  return String(value).replace(/\.\d{3}$/, '$&0');
}

function formatRecords<Item>(
  records: Item[],
  locale: Locale,
  columns: Record<string, (record: Item) => CellValue>,
): string {
  const getters = Object.values(columns);
  return formatCsv(
    [
      Object.keys(columns),
      ...records.map(record => getters.map(getValue => formatCell(getValue(record)))),
    ],
    locale,
  );
}

export function formatContacts(
  contacts: Contact[],
  notes: Activity[],
  { locale, emailsByUserId }: ExportContext,
): string {
  const notesByContactId = new Map<string | null, string[]>();
  for (const { contactId, text } of notes.toSorted((a, b) => a.at - b.at)) {
    notesByContactId.set(contactId, [...(notesByContactId.get(contactId) ?? []), text]);
  }
  return formatRecords(
    contacts.toSorted((a, b) => a.name.localeCompare(b.name)),
    locale,
    {
      Name: contact => contact.name,
      Company: contact => contact.company,
      Phone: contact => joinList(contact.phones),
      Email: contact => joinList(contact.emails),
      Tags: contact => joinList(contact.tags),
      Language: contact => contact.lang,
      'Boat types': contact => joinList(contact.habits.boatTypes),
      'Length from (m)': contact => contact.habits.lengthMinM,
      'Length to (m)': contact => contact.habits.lengthMaxM,
      'Budget (EUR)': contact => contact.habits.budgetMax,
      'Home port': contact => contact.habits.homePort,
      'Marketing consent': ({ marketingConsentAt }) =>
        marketingConsentAt && new Date(marketingConsentAt).toISOString(),
      Notes: contact => notesByContactId.get(contact.id)?.join('\n\n'),
      'Managed by': contact => emailsByUserId.get(contact.ownerUserId),
      'Keelson ID': contact => contact.id,
    },
  );
}

export function formatBoats(boats: Boat[], { locale, emailsByUserId }: ExportContext): string {
  return formatRecords(
    boats.toSorted((a, b) => getBoatTitle(a).localeCompare(getBoatTitle(b))),
    locale,
    {
      Make: boat => boat.make,
      Model: boat => boat.model,
      'Boat name': boat => boat.name,
      Type: boat => boat.type,
      Condition: boat => boat.condition,
      Year: boat => boat.year,
      'Length (m)': boat => boat.lengthM,
      'Beam (m)': boat => boat.beamM,
      'Draught (m)': boat => boat.draftM,
      'Displacement (kg)': boat => boat.displacementKg,
      Engines: boat => boat.engines,
      Fuel: boat => boat.fuel,
      'Fuel tank (L)': boat => boat.fuelL,
      'Water tank (L)': boat => boat.waterL,
      Berths: boat => boat.berths,
      'Price (EUR)': boat => boat.priceEur,
      'Price on request': boat => (boat.isPriceOnRequest ? 'yes' : 'no'),
      VAT: boat => boat.vatStatus,
      Status: boat => boat.status,
      Town: boat => boat.location.town,
      Country: boat => boat.location.country,
      ...Object.fromEntries(
        LOCALES.map(locale => [
          `Description (${locale})`,
          (boat: Boat) => boat.description[locale],
        ]),
      ),
      'Equipment and details': boat => formatSpecList(boat.specs),
      'Managed by': boat => emailsByUserId.get(boat.listerUserId),
      'Keelson ID': boat => boat.id,
    },
  );
}
