import {
  buildMatchesDocument,
  getMatchesReference,
} from '../../functions/src/matches/matchesDocument';
import { fetchDocuments, queryWorkgroup } from '../../functions/src/shared/records';
import { boatSchema } from '../../src/domain/boat';
import { contactSchema, EMPTY_HABITS, type Habits } from '../../src/domain/contact';
import { LOCALES, type Locale } from '../../src/domain/locale';
import { writeRecords } from '../writeRecords';
import { ACCOUNTS, WORKGROUPS } from './accounts';
import { createSeedId } from './createSeedId';
import { getTimeDaysAgo } from './relativeTime';

// prettier-ignore
const CLIENTS_BY_LOCALE: Record<Locale, { phonePrefix: string; ports: string[]; names: string[] }> = {
  it: {
    phonePrefix: '+39 335 555 01',
    ports: ['Lavagna', 'Rapallo', 'La Spezia', 'Genova', 'Viareggio'],
    names: ['Marco Rossi', 'Paolo Bianchi', 'Elena Galli', 'Alessandro Ricci', 'Francesca Romano', 'Giorgio Colombo',
      'Chiara Esposito', 'Matteo Greco', 'Valentina Bruno', 'Niccolò De Santis', 'Silvia Fontana', 'Roberto Caruso',
      'Federica Moretti', 'Stefano Barbieri', 'Laura Pellegrini', 'Andrea Lombardi', 'Beatrice Villa', 'Enrico Parodi'],
  },
  en: {
    phonePrefix: '+44 7700 9001',
    ports: ['Lymington', 'Palma', 'Kinsale'],
    names: ['James Whitaker', 'Bríd O’Connell', 'Øyvind Hansen', 'Charlotte Hughes', 'Oliver Bennett',
      'Emily Carter', 'William Ashford', 'Astrid Lindqvist'],
  },
  de: {
    phonePrefix: '+49 171 39200',
    ports: ['Kiel', 'Lindau', 'Lignano'],
    names: ['Lena Brandt', 'Thomas Keller', 'Jürgen Müßig', 'Katharina Vogel', 'Maximilian von Hohenberg-Lindenau',
      'Sabine Krüger', 'Florian Huber', 'Annika Schäfer', 'Dieter Wolf'],
  },
  fr: {
    phonePrefix: '+33 6 39 98 01 ',
    ports: ['Antibes', 'Cannes', 'Hyères'],
    names: ['Julien Moreau', 'Henri Lefèvre', 'Camille Girard', 'Amélie Rousseau', 'François Blanc',
      'Élodie Marchand', 'Nicolas Perrin', 'Sophie Garnier'],
  },
  nl: {
    phonePrefix: '+31 6 555501',
    ports: ['Enkhuizen', 'Muiden'],
    names: ['Anke Visser', 'Pieter van Dijk', 'Sanne Bakker', 'Joost de Groot', 'Maaike Smit', 'Willem Jansen'],
  },
  es: {
    phonePrefix: '+34 655 550 1',
    ports: ['Palma', 'Barcelona', 'Dénia'],
    names: ['Carlos Navarro', 'Lucía Fernández', 'Iñigo Ortega', 'Marta Serrano', 'Javier Molina', 'Núria Puig'],
  },
  ru: {
    phonePrefix: '+357 99 5501',
    ports: ['Limassol', 'Tivat'],
    names: ['Пётр Соколов', 'Анна Морозова', 'Дмитрий Волков', 'Ирина Лебедева', 'Сергей Орлов'],
  },
};

const COMPANIES_BY_NAME: Record<string, string> = {
  'Marco Rossi': 'Rossi Impianti',
  'Paolo Bianchi': 'Cantiere Levante',
  'Anke Visser': 'Visser Logistiek',
  'Julien Moreau': 'Moreau Architectes',
  'Thomas Keller': 'Keller Maschinenbau',
  'James Whitaker': 'Whitaker & Sons',
  'Carlos Navarro': 'Navarro Charter',
  'Alessandro Ricci': 'Studio Ricci',
  'Amélie Rousseau': 'Hôtel des Îles',
  'Andrea Lombardi': 'Lombardi Vini',
};

const BUYER_PROFILES: Partial<Habits>[] = [
  { boatTypes: ['motor'], lengthMinM: 10, lengthMaxM: 14, budgetMax: 300_000 },
  {},
  { boatTypes: ['sail'], lengthMinM: 11, lengthMaxM: 15, budgetMax: 350_000 },
  { boatTypes: ['motor'], lengthMinM: 15, lengthMaxM: 20, budgetMax: 900_000 },
  { boatTypes: ['catamaran'], lengthMinM: 12, budgetMax: 750_000 },
  { boatTypes: ['rib', 'motor'], lengthMaxM: 10, budgetMax: 140_000 },
  { boatTypes: ['sail', 'catamaran'], lengthMinM: 12, lengthMaxM: 14, budgetMax: 500_000 },
];

/** Keeps the first clients of each language from all wanting the same boat. */
const PROFILE_OFFSETS: Record<Locale, number> = { it: 0, de: 0, fr: 0, nl: 2, en: 3, es: 4, ru: 5 };

const OWNERS = [
  ACCOUNTS.admin,
  ACCOUNTS.admin,
  ACCOUNTS.member,
  ACCOUNTS.admin,
  ACCOUNTS.italianMember,
];

function createContact(lang: Locale, name: string, index: number) {
  const { phonePrefix, ports } = CLIENTS_BY_LOCALE[lang];
  const id = createSeedId(name);
  const profile = BUYER_PROFILES[(index + PROFILE_OFFSETS[lang]) % BUYER_PROFILES.length];
  return {
    id,
    workgroupId: WORKGROUPS.brokerage.id,
    name,
    lang,
    company: COMPANIES_BY_NAME[name] ?? '',
    phones: index === 5 ? [] : [`${phonePrefix}${10 + index}`],
    emails: [
      name === ACCOUNTS.shipyard.name
        ? ACCOUNTS.shipyard.email
        : `${id.replaceAll('-', '.')}@example.com`,
    ],
    tags: [
      profile?.boatTypes ? 'Buyer' : 'Owner',
      ...(index % 6 === 3 ? ['VIP'] : []),
      ...(index % 7 === 4 ? ['Charter'] : []),
    ],
    habits: { ...EMPTY_HABITS, ...profile, homePort: ports[index % ports.length] },
    ownerUserId: OWNERS[index % OWNERS.length]?.id,
    lastContactAt: getTimeDaysAgo(2 + ((index * 7 + name.length * 3) % 38)),
    createdAt: getTimeDaysAgo(60 + index * 20),
  };
}

export async function seedContacts(): Promise<void> {
  const contacts = LOCALES.flatMap(locale =>
    CLIENTS_BY_LOCALE[locale].names.map((name, index) => createContact(locale, name, index)),
  );
  // Each match dates from its boat's creation. The triggers alone would make all of them new.
  const boats = await fetchDocuments(boatSchema, queryWorkgroup('boats', WORKGROUPS.brokerage.id));
  const inventory = { boats, ownership: new Set<string>() };
  const matchTimes = Object.fromEntries(boats.map(boat => [boat.id, boat.createdAt]));
  await Promise.all(
    contacts.map(contact =>
      getMatchesReference(contact.id).set(
        buildMatchesDocument(contactSchema.parse(contact), inventory, Date.now(), matchTimes),
      ),
    ),
  );
  await writeRecords('contacts', contacts);
}
