import { dequeuePushes } from '../../dev/fakes/pushRelay';
import { getLinkId } from '../../src/domain/contactBoatLink';
import {
  createContact,
  createMember,
  createRecord,
  createTestId,
  fetchServerRecords,
} from '../support/factories';
import { createWebsite, requestApi, updateServerRecord } from '../support/publishing';

let website: Awaited<ReturnType<typeof createWebsite>>;

beforeEach(async () => {
  website = await createWebsite();
});

function sendEnquiry(overrides: object = {}) {
  return requestApi(website.key, 'enquiries', {
    boatId: website.boat.externalId,
    name: 'Anke Visser',
    email: 'anke@example.com',
    message: 'Can I see her on Friday?',
    ...overrides,
  });
}

function sendVisit(overrides: object = {}) {
  return requestApi(website.key, 'visits', { boatId: website.boat.externalId, ...overrides });
}

function fetchRecords(collection: string) {
  return fetchServerRecords(collection, website.admin);
}

describe('an enquiry', () => {
  it.each([
    ['an active lister', true],
    ['an admin when the lister is inactive', false],
  ])('creates a contact owned by %s', async (_, active) => {
    const lister = await createMember(website.admin, { active });
    await updateServerRecord(`boats/${website.boat.id}`, { listerUserId: lister.id });

    await sendEnquiry();

    expect(await fetchRecords('contacts')).toMatchObject([
      {
        name: 'Anke Visser',
        leadSource: 'website',
        ownerUserId: active ? lister.id : website.admin.id,
      },
    ]);
  });

  it('links the boat as interested', async () => {
    await sendEnquiry();

    expect(await fetchRecords('contactBoatLinks')).toMatchObject([
      { boatId: website.boat.id, kind: 'interested' },
    ]);
  });

  it('keeps what the broker typed', async () => {
    await createContact(website.admin, {
      name: 'Dr Visser',
      emails: ['Anke@Example.com'],
      lang: 'nl',
    });

    await sendEnquiry({ lang: 'en' });

    expect(await fetchRecords('contacts')).toMatchObject([
      { name: 'Dr Visser', emails: ['Anke@Example.com'], lang: 'nl' },
    ]);
  });

  it('keeps the link of a contact who owns the boat', async () => {
    const { id: contactId } = await createContact(website.admin, { emails: ['anke@example.com'] });
    const boatId = website.boat.id;
    await createRecord('contactBoatLinks', website.admin, {
      id: getLinkId(contactId, boatId),
      contactId,
      boatId,
      kind: 'owns',
    });

    await sendEnquiry();

    expect(await fetchRecords('contactBoatLinks')).toMatchObject([{ kind: 'owns' }]);
  });

  it('gets the same response for a known and an unknown email', async () => {
    await createContact(website.admin, { emails: ['known@example.com'] });
    const expected = { status: 202, body: { status: 'accepted' } };

    expect(await sendEnquiry({ email: 'known@example.com' })).toEqual(expected);
    expect(await sendEnquiry({ email: 'unknown@example.com' })).toEqual(expected);
  });

  it('counts once when its request id is repeated', async () => {
    await Promise.all([sendEnquiry({ requestId: 'same' }), sendEnquiry({ requestId: 'same' })]);

    expect(await fetchRecords('activities')).toMatchObject([
      { type: 'enquiry', text: 'Can I see her on Friday?' },
    ]);
    expect(await fetchRecords('boatInterest')).toMatchObject([{ enquiryCount: 1 }]);
  });

  it('sends one push to the owner of the contact', async () => {
    const owner = await createMember(website.admin);
    const token = createTestId();
    await updateServerRecord(`users/${owner.id}`, { pushTokens: [token] });
    const contact = await createContact(owner, { emails: ['anke@example.com'] });

    await sendEnquiry({ requestId: 'same' });
    await sendEnquiry({ requestId: 'same' });

    expect(await dequeuePushes(token)).toMatchObject([
      {
        title: 'New website enquiry',
        body: 'Marco Rossi · Prestige 420',
        data: { contactId: contact.id },
      },
    ]);
  });
});

describe('a visit', () => {
  it('is only counted when it is anonymous', async () => {
    await sendVisit();
    await sendVisit({ visitorId: createTestId() });

    expect(await fetchRecords('boatInterest')).toMatchObject([{ visitCount: 2 }]);
    expect(await fetchRecords('activities')).toEqual([]);
  });

  it('is logged on the contact of a visitor who has enquired', async () => {
    const contact = await createContact(website.admin, { emails: ['anke@example.com'] });
    const visitorId = createTestId();
    await sendEnquiry({ visitorId });

    await sendVisit({ visitorId });

    expect(await fetchRecords('activities')).toContainEqual(
      expect.objectContaining({
        type: 'web_visit',
        contactId: contact.id,
        boatId: website.boat.id,
      }),
    );
  });
});
