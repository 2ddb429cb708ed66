import { adminFirestore } from '../../dev/adminFirestore';
import { processShowVisit } from '../../functions/src/shows/processShowVisit';
import { EMPTY_HABITS } from '../../src/domain/contact';
import { EMPTY_VISITOR_INPUT, type VisitorInput } from '../../src/domain/showVisit';
import { registerVisitor } from '../../src/services/shows';
import { createDevice, createSession } from '../support/devices';
import {
  createAdmin,
  createBoat,
  createContact,
  createMember,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { createShow } from '../support/marketplace';
import { waitUntil } from '../support/waitUntil';

const VISITOR: VisitorInput = {
  ...EMPTY_VISITOR_INPUT,
  name: 'Lena Brandt',
  email: 'lena@example.com',
};

function waitForActivities(user: TestUser, expectedCount: number) {
  return waitUntil(async () => {
    const activities = await fetchServerRecords('activities', user);
    expect(activities).toHaveLength(expectedCount);
    return activities;
  });
}

async function registerAndProcess(user: TestUser, overrides: Partial<VisitorInput> = {}) {
  const show = await createShow(user);
  const visitId = await registerVisitor(await createSession(user), show.id, {
    ...VISITOR,
    ...overrides,
  });
  const [activity] = await waitForActivities(user, 1);
  return { visitId, activity };
}

it('delivers 50 visitors entered offline once each, after a restart', async () => {
  const user = await createAdmin();
  const show = await createShow(user);
  const device = createDevice();
  const session = await device.signIn(user);
  device.isOnline.setValue(false);
  for (let index = 0; index < 50; index += 1) {
    await registerVisitor(session, show.id, { ...VISITOR, email: `visitor${index}@example.com` });
  }

  await device.restart();
  device.isOnline.setValue(true);
  await waitForActivities(user, 50);

  expect(await fetchServerRecords('showVisits', user)).toHaveLength(50);
  expect(await fetchServerRecords('contacts', user)).toHaveLength(50);
});

it('makes one contact with two visits when two offline phones register the same email', async () => {
  const admin = await createAdmin();
  const show = await createShow(admin);
  const phones = [
    { device: createDevice(), user: admin, email: 'lena@example.com' },
    { device: createDevice(), user: await createMember(admin), email: 'LENA@example.com' },
  ];
  for (const { device, user, email } of phones) {
    const session = await device.signIn(user);
    device.isOnline.setValue(false);
    await registerVisitor(session, show.id, { ...VISITOR, email });
  }

  phones.forEach(({ device }) => device.isOnline.setValue(true));
  const activities = await waitForActivities(admin, 2);

  const contacts = await fetchServerRecords('contacts', admin);
  expect(contacts).toHaveLength(1);
  expect(activities.map(activity => activity.contactId)).toEqual([
    contacts[0]?.id,
    contacts[0]?.id,
  ]);
});

it("creates the registering user's contact with the interests and the consent time", async () => {
  const user = await createAdmin();

  const { activity } = await registerAndProcess(user, {
    boatTypes: ['sail'],
    hasMarketingConsent: true,
  });

  expect(await fetchServerRecords('contacts', user)).toMatchObject([
    {
      name: 'Lena Brandt',
      ownerUserId: user.id,
      leadSource: 'show',
      habits: { boatTypes: ['sail'] },
      marketingConsentAt: activity?.at,
    },
  ]);
});

it('adds a new phone to a known contact and overwrites nothing', async () => {
  const user = await createAdmin();
  await createContact(user, {
    name: 'Dr Lena Brandt',
    emails: ['lena@example.com'],
    phones: ['+39 010 111 222'],
    habits: { ...EMPTY_HABITS, boatTypes: ['motor'] },
  });

  await registerAndProcess(user, { phone: '+49 171 3920011', boatTypes: ['sail'] });

  expect(await fetchServerRecords('contacts', user)).toMatchObject([
    {
      name: 'Dr Lena Brandt',
      phones: ['+39 010 111 222', '+49 171 3920011'],
      habits: { boatTypes: ['motor'] },
    },
  ]);
});

it('logs one activity when the trigger is delivered twice', async () => {
  const user = await createAdmin();
  const { visitId } = await registerAndProcess(user);

  await processShowVisit(visitId);

  expect(await fetchServerRecords('activities', user)).toMatchObject([
    { type: 'show_visit', text: 'Genoa' },
  ]);
});

it("does not link another workgroup's boat", async () => {
  const foreignBoat = await createBoat(await createAdmin());

  const { activity } = await registerAndProcess(await createAdmin(), { boatId: foreignBoat.id });

  expect(activity?.boatId).toBeNull();
});

it('deletes the visits of a deleted contact', async () => {
  const user = await createAdmin();
  const { activity } = await registerAndProcess(user);

  await adminFirestore.doc(`contacts/${String(activity?.contactId)}`).delete();

  await waitUntil(async () => expect(await fetchServerRecords('showVisits', user)).toEqual([]));
});
