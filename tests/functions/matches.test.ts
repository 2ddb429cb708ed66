import { Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/adminFirestore';
import { advanceLastContact } from '../../functions/src/activities/advanceLastContact';
import {
  handleBoatWrite,
  handleContactWrite,
  handleLinkWrite,
} from '../../functions/src/matches/handleWrites';
import {
  buildMatchesDocument,
  IMPORTED_MATCH_TIME,
} from '../../functions/src/matches/matchesDocument';
import { recomputeImportedBoatMatches } from '../../functions/src/matches/recomputeMatches';
import { activitySchema } from '../../src/domain/activity';
import { boatSchema } from '../../src/domain/boat';
import { contactSchema, EMPTY_HABITS, type Habits } from '../../src/domain/contact';
import {
  createActivity,
  createAdmin,
  createBoat,
  createContact,
  createRecord,
  fetchServerDocument,
} from '../support/factories';
import { updateServerRecord } from '../support/publishing';
import { waitUntil } from '../support/waitUntil';

const habits: Habits = { ...EMPTY_HABITS, boatTypes: ['motor'], budgetMax: 300_000 };

function waitForMatches(contactId: string, expectedFields: object) {
  return waitUntil(async () => {
    const matches = await fetchServerDocument(`matches/${contactId}`);
    expect(matches).toMatchObject(expectedFields);
    return matches;
  });
}

async function createMatch() {
  const user = await createAdmin();
  const contact = contactSchema.parse(await createContact(user, { habits }));
  const boat = boatSchema.parse(await createBoat(user));
  const matches = await waitForMatches(contact.id, { boatIds: [boat.id] });
  return { user, contact, boat, matches };
}

/** Create triggers skip imported records, so only the test writes this pair's matches. */
async function createImportedPair() {
  const user = await createAdmin();
  const contact = contactSchema.parse(await createContact(user, { habits, importId: 'import' }));
  const boat = boatSchema.parse(await createBoat(user, { importId: 'import' }));
  return { user, contact, boat };
}

describe('match triggers', () => {
  it('counts a matching boat as new for the owner of the contact', async () => {
    const { user, matches } = await createMatch();

    expect(matches).toMatchObject({ ownerUserId: user.id, newMatchCount: 1 });
  });

  it.each([{ status: 'sold' }, { priceEur: 300_001 }])(
    'ends a match after the boat update %o',
    async fields => {
      const { contact, boat } = await createMatch();

      await updateServerRecord(`boats/${boat.id}`, fields);

      await waitForMatches(contact.id, { boatIds: [], newMatchCount: 0 });
    },
  );

  it('ends a match when the boat is deleted', async () => {
    const { contact, boat } = await createMatch();

    await adminFirestore.doc(`boats/${boat.id}`).delete();

    await waitForMatches(contact.id, { boatIds: [] });
  });

  it('stores no match for a contact with no criteria', async () => {
    const { contact } = await createMatch();

    await updateServerRecord(`contacts/${contact.id}`, { habits: EMPTY_HABITS });

    await waitForMatches(contact.id, { boatIds: [] });
  });

  it('excludes a boat for as long as an owns link exists', async () => {
    const { user, contact, boat } = await createMatch();

    const link = await createRecord('contactBoatLinks', user, {
      contactId: contact.id,
      boatId: boat.id,
      kind: 'owns',
    });
    await waitForMatches(contact.id, { boatIds: [] });
    await adminFirestore.doc(`contactBoatLinks/${link.id}`).delete();

    await waitForMatches(contact.id, { boatIds: [boat.id] });
  });

  it('follows a handover', async () => {
    const { contact } = await createMatch();

    await updateServerRecord(`contacts/${contact.id}`, { ownerUserId: 'colleague' });

    await waitForMatches(contact.id, { ownerUserId: 'colleague', newMatchCount: 1 });
  });

  it('stops counting a match as new after a call', async () => {
    const { user, contact, boat } = await createMatch();

    await createActivity(user, { type: 'call', contactId: contact.id });

    await waitForMatches(contact.id, { boatIds: [boat.id], newMatchCount: 0 });
  });

  it('removes the derived documents of a deleted contact, despite a late create event', async () => {
    const { contact } = await createMatch();
    await adminFirestore.doc(`contacts/${contact.id}`).delete();
    await waitUntil(async () =>
      expect(await fetchServerDocument(`matches/${contact.id}`)).toBeUndefined(),
    );

    await handleContactWrite(null, contact);

    expect(await fetchServerDocument(`matches/${contact.id}`)).toBeUndefined();
    expect(await fetchServerDocument(`duplicateKeys/${contact.id}`)).toBeUndefined();
  });

  it('changes nothing when events are repeated or stale', async () => {
    const { contact, boat, matches } = await createMatch();

    await handleBoatWrite(null, boat);
    await handleBoatWrite(boat, { ...boat, status: 'sold' });
    await handleContactWrite(contact, { ...contact, habits: EMPTY_HABITS });

    expect(await fetchServerDocument(`matches/${contact.id}`)).toEqual(matches);
  });

  it('keeps a match when the creation of a deleted owns link arrives late', async () => {
    const { user, contact, boat, matches } = await createMatch();

    await handleLinkWrite(null, {
      id: 'link',
      workgroupId: user.workgroupId,
      updatedAt: 1,
      contactId: contact.id,
      boatId: boat.id,
      kind: 'owns',
    });

    expect(await fetchServerDocument(`matches/${contact.id}`)).toEqual(matches);
  });

  it('writes no match when no match field changed', async () => {
    const { contact, boat } = await createImportedPair();

    await handleBoatWrite(boat, { ...boat, name: 'Alba' });
    await handleContactWrite(contact, { ...contact, phones: ['335 555 0110'] });

    expect(await fetchServerDocument(`matches/${contact.id}`)).toBeUndefined();
  });

  it("ignores a link to another workgroup's contact", async () => {
    const { contact, boat } = await createImportedPair();

    await handleLinkWrite(null, {
      id: 'link',
      workgroupId: 'other',
      updatedAt: 1,
      contactId: contact.id,
      boatId: boat.id,
      kind: 'owns',
    });

    expect(await fetchServerDocument(`matches/${contact.id}`)).toBeUndefined();
  });
});

describe('imports', () => {
  it('skips the create events of imported records', async () => {
    const { contact, boat } = await createImportedPair();

    await handleContactWrite(null, contact);
    await handleBoatWrite(null, boat);

    expect(await fetchServerDocument(`matches/${contact.id}`)).toBeUndefined();
  });

  it('matches imported boats without counting them as new', async () => {
    const { user, contact, boat } = await createImportedPair();

    await recomputeImportedBoatMatches(user.workgroupId, [boat]);

    await waitForMatches(contact.id, { boatIds: [boat.id], newMatchCount: 0 });
  });

  it('builds the document of an imported contact with no new match', async () => {
    const { contact, boat } = await createImportedPair();

    const document = buildMatchesDocument(
      contact,
      { boats: [boat], ownership: new Set() },
      IMPORTED_MATCH_TIME,
    );

    expect(document).toMatchObject({ boatIds: [boat.id], newMatchCount: 0 });
  });
});

describe('lastContactAt', () => {
  it.each([
    [
      'takes the latest of repeated and reordered events',
      [{ at: 2_000 }, { at: 2_000 }, { at: 1_000 }],
      2_000,
    ],
    ['never passes the server time', [{ at: 9_000 }], 5_000],
    ['advances for an email', [{ at: 2_000, type: 'email' }], 2_000],
    ['advances for a sent quote', [{ at: 2_000, type: 'quote_sent' }], 2_000],
    ['advances for a show visit', [{ at: 2_000, type: 'show_visit' }], 2_000],
    ['ignores a note', [{ at: 2_000, type: 'note' }], 500],
    ["ignores another workgroup's call", [{ at: 2_000, workgroupId: 'other' }], 500],
  ])('%s', async (_description, events, expectedTime) => {
    const { id, workgroupId } = await createContact(await createAdmin(), { lastContactAt: 500 });
    const call = { id: 'call', workgroupId, contactId: id, type: 'call', updatedAt: 5_000 };

    for (const fields of events)
      await advanceLastContact(activitySchema.parse({ ...call, ...fields }));

    expect(await fetchServerDocument(`contacts/${id}`)).toMatchObject({
      lastContactAt: Timestamp.fromMillis(expectedTime),
    });
  });
});
