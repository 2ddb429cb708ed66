import { adminFirestore } from '../../dev/adminFirestore';
import { refreshDuplicateKeys } from '../../functions/src/contacts/duplicateKeys';
import { findOrCreateContact } from '../../functions/src/contacts/findOrCreateContact';
import { EMPTY_CONTACT_INPUT, EMPTY_HABITS, type ContactInput } from '../../src/domain/contact';
import {
  createAdmin,
  createContact,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';

const emails = ['marco@example.com'];

function submitLead(
  { workgroupId }: TestUser,
  fields: Partial<ContactInput> = {},
  marketingConsentAt: number | null = null,
) {
  const input = { ...EMPTY_CONTACT_INPUT, name: 'M. Rossi', emails, ...fields };
  return adminFirestore.runTransaction(transaction =>
    findOrCreateContact(transaction, {
      workgroupId,
      ownerUserId: 'lead-owner',
      leadSource: 'website',
      input,
      marketingConsentAt,
    }),
  );
}

it('creates a contact with the given owner and source', async () => {
  const user = await createAdmin();

  const contact = await submitLead(user);

  expect(await fetchServerRecords('contacts', user)).toMatchObject([
    { id: contact.id, ownerUserId: 'lead-owner', leadSource: 'website' },
  ]);
});

it('creates one contact for two concurrent transactions', async () => {
  const user = await createAdmin();

  await Promise.all([submitLead(user), submitLead(user)]);

  expect(await fetchServerRecords('contacts', user)).toHaveLength(1);
});

it('finds an old contact through its stored keys', async () => {
  const user = await createAdmin();
  const { id } = await createContact(user, { emails });
  await adminFirestore.doc(`contacts/${id}`).update({ updatedAt: new Date(1_000) });
  await refreshDuplicateKeys(id);

  expect(await submitLead(user)).toMatchObject({ id });
});

it('finds a just-written contact whose keys are not stored yet', async () => {
  const user = await createAdmin();
  // The create trigger skips an imported contact.
  const { id } = await createContact(user, { emails, importId: 'import' });

  expect(await submitLead(user)).toMatchObject({ id });
});

it("ignores another workgroup's contact", async () => {
  const [user, outsider] = await Promise.all([createAdmin(), createAdmin()]);
  await submitLead(outsider);

  expect(await submitLead(user)).toMatchObject({ workgroupId: user.workgroupId });
});

it('adds new details to an existing contact and overwrites none', async () => {
  const user = await createAdmin();
  await createContact(user, {
    emails,
    phones: ['+39 335 555 0110'],
    habits: { ...EMPTY_HABITS, budgetMax: 300_000, lengthMinM: 12 },
  });

  await submitLead(user, {
    emails: ['MARCO@example.com'],
    phones: ['3355550110', '010 555 0000'],
    habits: { ...EMPTY_HABITS, boatTypes: ['sail'], budgetMax: 1, lengthMaxM: 9 },
  });

  expect(await fetchServerRecords('contacts', user)).toMatchObject([
    {
      name: 'Marco Rossi',
      ownerUserId: user.id,
      emails: ['marco@example.com'],
      phones: ['+39 335 555 0110', '010 555 0000'],
      habits: { boatTypes: ['sail'], budgetMax: 300_000, lengthMinM: 12, lengthMaxM: null },
    },
  ]);
});

it('keeps the earliest consent when a later lead arrives first', async () => {
  const user = await createAdmin();
  await submitLead(user, {}, 2_000);

  expect(await submitLead(user, {}, 1_000)).toMatchObject({ marketingConsentAt: 1_000 });
});
