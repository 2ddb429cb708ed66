import { act, screen } from '@testing-library/react-native';
import { adminFirestore } from '../../dev/adminFirestore';
import type { RecordType } from '../../src/domain/importFields';
import {
  createAdmin,
  createContact,
  createMember,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { silenceWarnings } from '../support/silenceWarnings';
import type { TestDevice } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

const FIVE_CONTACTS_CSV = `Name,Email
Anna Berg,anna@example.com
Ben Visser,ben@example.com
,nameless@example.com
Carla Neri,carla@example.com
Dirk Maas,dirk@example.com`;

async function chooseFile(
  user: TestUser,
  recordType: RecordType,
  content: string,
): Promise<TestDevice> {
  const device = await renderApp(user, { name: 'Import', params: { recordType } });
  device.pickedDocument = device.fileStore.addFile('list.csv', 'text/csv', Buffer.from(content));
  await pressButton('Choose a CSV file');
  return device;
}

async function finishImport(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Start import');
  await screen.findByText('Import finished');
}

async function shareFile(device: TestDevice, buttonName: string | RegExp): Promise<string> {
  await pressButton(buttonName);
  await waitUntil(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles.map(file => device.fileStore.readFile(file).toString()).join();
}

it('creates 4 contacts and reports 1 error for 5 rows of which 1 has no name', async () => {
  const user = await createAdmin();
  await chooseFile(user, 'contacts', FIVE_CONTACTS_CSV);

  await finishImport();

  expect(screen.getByLabelText('Created: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Errors: 1')).toBeOnTheScreen();
  expect(await screen.findByText('Row 4 · Name')).toBeOnTheScreen();
  expect(await fetchServerRecords('contacts', user)).toHaveLength(4);
});

it('shares the failed rows', async () => {
  const device = await chooseFile(await createAdmin(), 'contacts', FIVE_CONTACTS_CSV);
  await finishImport();

  expect(await shareFile(device, 'Share failed rows')).toContain('"","nameless@example.com"');
});

it('maps a file with no header by hand and keeps its first row', async () => {
  await chooseFile(
    await createAdmin(),
    'contacts',
    'Anna Berg,335 1234567\nBen Visser,335 7654321',
  );

  await pressButton('A, Don’t import');
  await pressButton('Full name');
  await pressButton('Continue');

  expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
  expect(screen.getByText('Anna Berg')).toBeOnTheScreen();
});

it('converts prices at the rate typed in the mapping step', async () => {
  const user = await createAdmin();
  await chooseFile(user, 'boats', "Werft;Preis\nBoesch;CHF 100'000");

  await fillField('Euros for 1 CHF', '1,05');
  await finishImport();

  expect(await fetchServerRecords('boats', user)).toMatchObject([
    { priceEur: 105_000, status: 'draft' },
  ]);
});

it('keeps the rate when going back from the preview', async () => {
  await chooseFile(await createAdmin(), 'boats', 'Make,Price\nTiara,$1000');
  await fillField('Euros for 1 USD', '0.9');
  await pressButton('Continue');
  await screen.findByText('€900');

  await pressButton('Back');

  expect(await screen.findByLabelText('Euros for 1 USD')).toHaveDisplayValue('0.9');
});

it('gives the contacts to the member that an admin picks', async () => {
  const user = await createAdmin();
  const colleague = await createMember(user);
  await chooseFile(user, 'contacts', 'Name\nAnna Berg');

  await pressButton(/^Managed by/);
  await pressButton(/^Luca Ferri/);
  await finishImport();

  expect(await fetchServerRecords('contacts', user)).toMatchObject([{ ownerUserId: colleague.id }]);
});

it('retries an import that failed', async () => {
  silenceWarnings();
  const user = await createAdmin();
  await chooseFile(user, 'priceLists', 'Shipyard,Model,Base price\nPonente,34,100000');
  await pressButton('Continue');
  await screen.findByLabelText('New: 1');
  await adminFirestore.doc(`users/${user.id}`).update({ role: 'member' });
  await pressButton('Start import');
  await screen.findByText('The import was interrupted');
  await adminFirestore.doc(`users/${user.id}`).update({ role: 'admin' });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Created: 1')).toBeOnTheScreen();
});

it('says what to do with a workbook', async () => {
  await chooseFile(await createAdmin(), 'contacts', 'PK\u0003\u0004');

  expect(await screen.findByText(/save it as CSV/)).toBeOnTheScreen();
});

it('disables choosing a file while offline', async () => {
  const device = await renderApp(await createAdmin(), { name: 'Import' });
  await screen.findByText('Choose a CSV file');

  act(() => device.isOnline.setValue(false));

  expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeDisabled();
});

it('offers no price lists to a member', async () => {
  await renderApp(await createMember(await createAdmin()), {
    name: 'Import',
    params: { recordType: 'priceLists' },
  });

  await screen.findByText('Choose a CSV file');

  expect(screen.queryByText('Price lists')).toBeNull();
});

it('shares the price-list template', async () => {
  const device = await renderApp(await createAdmin(), {
    name: 'Import',
    params: { recordType: 'priceLists' },
  });

  expect(await shareFile(device, /^Share the template/)).toContain('Shipyard,Model,Base price');
});

it('shares an export of the contacts', async () => {
  const user = await createAdmin();
  await createContact(user);
  const device = await renderApp(user, { name: 'Export' });

  expect(await shareFile(device, 'Export contacts')).toContain('"Marco Rossi"');
});
