import { Timestamp } from 'firebase-admin/firestore';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { storeRecords } from '../../functions/src/imports/storeRecords';
import { loadEncyclopaedia } from '../../scripts/operator/loadEncyclopaedia';
import { EMPTY_CONTACT_INPUT, EMPTY_HABITS } from '../../src/domain/contact';
import {
  exportRecordsContract,
  getImportReportPath,
  importRecordsContract,
  previewImportContract,
  type ImportRequest,
} from '../../src/domain/importContracts';
import type { RecordType } from '../../src/domain/importFields';
import { registerCleanup } from '../support/cleanup';
import { callAs } from '../support/devices';
import {
  createActivity,
  createAdmin,
  createBoat,
  createContact,
  createMember,
  createTestId,
  fetchServerDocument,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { waitUntil } from '../support/waitUntil';

const PRICE_LIST_CSV = 'Shipyard,Model,Code,Option,Price\nPonente,34,,,100000\n,,TK,Teak,5000';

async function importCsv(
  user: TestUser,
  recordType: RecordType,
  csv: string,
  options: Partial<ImportRequest> & { importId?: string } = {},
) {
  const request = { recordType, fileBase64: Buffer.from(csv).toString('base64') };
  const columnMapping =
    options.columnMapping ?? (await callAs(user, previewImportContract, request)).columnMapping;
  return callAs(user, importRecordsContract, {
    importId: createTestId(),
    ...request,
    ...options,
    columnMapping,
  });
}

describe('importRecords', () => {
  it('stores a contact with its note, matches and duplicate keys', async () => {
    const user = await createMember(await createAdmin());
    const boat = await createBoat(user);

    await importCsv(
      user,
      'contacts',
      'Name,Email,Boat type,Notes,workgroupId\nAnna,anna@example.com,Motor,Call in May,other',
    );

    const [contact] = await fetchServerRecords('contacts', user);
    expect(contact).toMatchObject({ name: 'Anna', ownerUserId: user.id, leadSource: 'import' });
    expect(await fetchServerRecords('activities', user)).toMatchObject([
      { type: 'note', text: 'Call in May', contactId: contact?.id },
    ]);
    expect(await fetchServerRecords('matches', user)).toMatchObject([{ boatIds: [boat.id] }]);
    expect(await fetchServerRecords('duplicateKeys', user)).toMatchObject([
      { keys: ['email:anna@example.com'] },
    ]);
  });

  it('matches imported boats without counting the matches as new', async () => {
    const user = await createAdmin();
    const contact = await createContact(user, { habits: { ...EMPTY_HABITS, boatTypes: ['sail'] } });
    await waitUntil(async () =>
      expect(await fetchServerDocument(`matches/${contact.id}`)).toBeDefined(),
    );

    await importCsv(user, 'boats', 'Make,Type\nHanse,Sail', { boatStatus: 'available' });

    const [boat] = await fetchServerRecords('boats', user);
    expect(await fetchServerDocument(`matches/${contact.id}`)).toMatchObject({
      boatIds: [boat?.id],
      newMatchCount: 0,
    });
  });

  it('stores a price list with its options', async () => {
    const user = await createAdmin();
    await importCsv(user, 'priceLists', PRICE_LIST_CSV);
    expect(await fetchServerRecords('priceLists', user)).toMatchObject([
      {
        basePriceEur: 100_000,
        currency: 'EUR',
        optionals: [{ code: 'TK', label: 'Teak', priceEur: 5_000 }],
      },
    ]);
  });

  it.each([
    ['contacts', 'Name\nAnna\nBen'],
    ['boats', 'Make\nHanse\nPardo'],
    ['priceLists', PRICE_LIST_CSV],
  ] as const)('skips %s that were imported before', async (recordType, csv) => {
    const user = await createAdmin();
    await importCsv(user, recordType, csv);
    expect(await importCsv(user, recordType, csv)).toMatchObject({
      createdCount: 0,
      skippedCount: 2,
    });
  });

  it('completes an interrupted import when it is sent again', async () => {
    const user = await createAdmin();
    await importCsv(user, 'contacts', 'Name\nAnna', { importId: 'retried' });

    const result = await importCsv(user, 'contacts', 'Name\nAnna\nBen', { importId: 'retried' });

    expect(result).toMatchObject({ createdCount: 2, skippedCount: 0 });
    expect(await fetchServerRecords('contacts', user)).toHaveLength(2);
  });

  it('keeps a record that a concurrent import stored first', async () => {
    const user = await createAdmin();
    const contact = await createContact(user);
    const newId = createTestId();
    const records = [contact.id, newId].map(id => ({
      id,
      record: {
        type: 'contacts' as const,
        input: { ...EMPTY_CONTACT_INPUT, name: 'Anna' },
        notes: [],
        marketingConsentAt: null,
        ownerUserId: user.id,
      },
    }));
    const context = {
      workgroupId: user.workgroupId,
      importId: 'second',
      country: 'IT',
      inventory: { boats: [], ownership: new Set<string>() },
    };

    const createdIds = await storeRecords(records, context, () => Promise.resolve());

    expect([...createdIds]).toEqual([newId]);
    expect(await fetchServerDocument(`contacts/${contact.id}`)).toMatchObject({
      name: 'Marco Rossi',
    });
  });

  it('imports one file and importId into two workgroups independently', async () => {
    const [user, outsider] = await Promise.all([createAdmin(), createAdmin()]);
    await importCsv(outsider, 'contacts', 'Name\nAnna', { importId: 'same' });

    await importCsv(user, 'contacts', 'Name\nAnna', { importId: 'same' });

    expect(await fetchServerRecords('contacts', user)).toHaveLength(1);
    expect(await fetchServerRecords('contacts', outsider)).toHaveLength(1);
  });

  it('writes a report with the counts', async () => {
    const user = await createAdmin();
    await importCsv(user, 'contacts', 'Name,Company\nAnna,\n,Berg AB', { importId: 'first' });
    expect(
      await fetchServerDocument(getImportReportPath(user.workgroupId, user.id, 'first')),
    ).toMatchObject({ state: 'done', storedCount: 1, plannedCount: 1, errorCount: 1 });
  });
});

describe('permissions', () => {
  const PERMISSION_DENIED = { code: 'functions/permission-denied' };
  let admin: TestUser, member: TestUser, outsider: TestUser;

  beforeAll(async () => {
    [admin, outsider] = await Promise.all([createAdmin(), createAdmin()]);
    member = await createMember(admin);
  });

  it('refuses price lists from a member', () =>
    expect(
      importCsv(member, 'priceLists', PRICE_LIST_CSV, { columnMapping: ['shipyard'] }),
    ).rejects.toMatchObject(PERMISSION_DENIED));

  it('refuses a member who names another owner', () =>
    expect(
      importCsv(member, 'contacts', 'Name\nAnna', { ownerUserId: admin.id }),
    ).rejects.toMatchObject(PERMISSION_DENIED));

  it('refuses a member who maps an owner column', () =>
    expect(
      importCsv(member, 'contacts', 'Name,Owner\nAnna,Giulia Conti', {
        columnMapping: ['name', 'owner'],
      }),
    ).rejects.toMatchObject(PERMISSION_DENIED));

  it('refuses an owner from another workgroup', () =>
    expect(
      importCsv(admin, 'contacts', 'Name\nAnna', { ownerUserId: outsider.id }),
    ).rejects.toMatchObject({ code: 'functions/failed-precondition' }));
});

describe('exportRecords', () => {
  it("exports the workgroup's contacts with their notes, and no others", async () => {
    const [user, outsider] = await Promise.all([createAdmin(), createAdmin()]);
    await createActivity(user, { contactId: (await createContact(user)).id });
    await createContact(outsider, { name: 'Other Client' });

    const { csv } = await callAs(user, exportRecordsContract, { recordType: 'contacts' });

    expect(csv.split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/^"Marco Rossi".*"Wants three cabins"/),
    ]);
  });

  it("carries the time of a contact's marketing consent into another workgroup", async () => {
    const [user, recipient] = await Promise.all([createAdmin(), createAdmin()]);
    await createContact(user, { marketingConsentAt: 1_789_723_815_250 });
    const { csv } = await callAs(user, exportRecordsContract, { recordType: 'contacts' });

    await importCsv(recipient, 'contacts', csv);

    expect(await fetchServerRecords('contacts', recipient)).toMatchObject([
      { marketingConsentAt: Timestamp.fromMillis(1_789_723_815_250) },
    ]);
  });

  it('creates nothing when an export is imported into its own workgroup', async () => {
    const user = await createAdmin();
    await createBoat(user);
    const { csv } = await callAs(user, exportRecordsContract, { recordType: 'boats' });
    expect(await importCsv(user, 'boats', csv)).toMatchObject({ createdCount: 0, skippedCount: 1 });
  });
});

describe('loadEncyclopaedia', () => {
  /** Returns the printed lines. */
  async function loadCsv(csv: string): Promise<unknown[]> {
    const directory = await mkdtemp(join(tmpdir(), 'keelson-'));
    registerCleanup(() => rm(directory, { recursive: true }));
    const filePath = join(directory, 'models.csv');
    await writeFile(filePath, csv);
    const lines: unknown[] = [];
    jest.spyOn(console, 'log').mockImplementation(line => lines.push(line));
    await loadEncyclopaedia(filePath);
    return lines;
  }

  it('stores an entry in metres, kilograms and litres', async () => {
    await loadCsv(
      'make;model;yearFrom;lengthM;beamM;draftM;displacementKg;fuelL;waterL\nQuillon;Zeta;2019;12,5;13 ft;1,9;8.200;200;330',
    );

    expect(await fetchServerDocument('encyclopaedia/quillon-zeta--2019')).toMatchObject({
      lengthM: 12.5,
      beamM: 3.96,
      draftM: 1.9,
      displacementKg: 8200,
      fuelL: 200,
      waterL: 330,
    });
  });

  it('prints the row and column of an error', async () => {
    expect(await loadCsv('make;model\nQuillon;Eta\nQuillon;')).toEqual([
      expect.stringContaining('error: row 3, column model'),
      'Rows stored: 1. Rows in error: 1.',
    ]);
  });

  it('stores no entry for a repeated header or a divider', async () => {
    expect(await loadCsv('make;model\nQuillon;Theta\nmake;model\n----;----')).toEqual([
      'Rows stored: 1. Rows in error: 0.',
    ]);
  });
});
