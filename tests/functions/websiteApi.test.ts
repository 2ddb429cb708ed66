import { setWorkgroupAccess } from '../../functions/src/provisioning/setAccess';
import { revokeApiKeyContract } from '../../src/domain/apiKey';
import { callAs } from '../support/devices';
import { createAdmin, fetchServerRecords } from '../support/factories';
import {
  createPublishableBoat,
  createWebsite,
  publishAndWait,
  requestApi,
  updateServerRecord,
} from '../support/publishing';

const SENDER = { name: 'Anke Visser', email: 'anke@example.com' };

let website: Awaited<ReturnType<typeof createWebsite>>;

beforeAll(async () => {
  website = await createWebsite({
    ownerContactId: 'owner',
    isPriceOnRequest: true,
    description: { en: 'One owner', de: 'Aus erster Hand' },
  });
  await publishAndWait(
    await createPublishableBoat(website.admin, {
      make: 'Bénéteau',
      model: 'Oceanis',
      type: 'sail',
      lengthM: 14,
      priceEur: 90_000,
    }),
  );
  await publishAndWait(await createPublishableBoat(website.admin, { model: '520', year: 2020 }));
  await createPublishableBoat(website.admin, { model: 'Unpublished' });
});

describe('boats', () => {
  it.each([
    ['', ['520', 'Oceanis', '420']],
    ['type=sail', ['Oceanis']],
    ['q=beneteau', ['Oceanis']],
    ['minLengthM=14&maxPriceEur=', ['Oceanis']],
    ['minYear=2020', ['520']],
    ['q=420&limit=1', ['420']],
  ])('lists for the query "%s" the models %j', async (query, models) => {
    const { body } = await requestApi(website.key, `boats?${query}`);

    expect(body).toMatchObject({ boats: models.map(model => ({ model })), nextCursor: null });
  });

  it('does not match a price on request with a price filter', async () => {
    const { body } = await requestApi(website.key, 'boats?minPriceEur=250000');

    expect(body).toMatchObject({ boats: [{ model: '520' }] });
  });

  it('continues from the cursor', async () => {
    const firstPage = await requestApi(website.key, 'boats?limit=2');

    const { body } = await requestApi(
      website.key,
      `boats?limit=2&cursor=${String(firstPage.body.nextCursor)}`,
    );

    expect(body).toMatchObject({ boats: [{ model: '420' }], nextCursor: null });
  });

  it('returns only the public fields', async () => {
    const { body } = await requestApi(website.key, `boats/${website.boat.externalId}`);

    expect(body).toEqual({
      id: website.boat.externalId,
      title: 'Prestige 420',
      make: 'Prestige',
      model: '420',
      type: 'motor',
      condition: 'used',
      status: 'available',
      year: null,
      lengthM: 12,
      berths: null,
      priceEur: null,
      location: { town: 'Lavagna', country: 'IT' },
      photoUrls: website.boat.photos.map(photo => photo.url),
      description: 'One owner',
      labels: {
        price: 'Price on request',
        vat: '',
        status: 'Available',
        type: 'Motor',
        length: '12\u00A0m',
        location: 'Lavagna, Italy',
      },
      specifications: [
        { label: 'Type', value: 'Motor' },
        { label: 'Condition', value: 'Used' },
        { label: 'Length', value: '12\u00A0m' },
      ],
    });
  });

  it('returns the texts in the requested language', async () => {
    const { body } = await requestApi(website.key, `boats/${website.boat.externalId}?lang=de-CH`);

    expect(body).toMatchObject({
      description: 'Aus erster Hand',
      labels: { location: 'Lavagna, Italien' },
    });
  });

  it('hides a sold boat at once', async () => {
    const { key, boat } = await createWebsite();

    await updateServerRecord(`boats/${boat.id}`, { status: 'sold' });

    expect((await requestApi(key, `boats/${boat.externalId}`)).status).toBe(404);
  });

  it('hides the boats of another workgroup', async () => {
    const { key } = await createWebsite();

    expect((await requestApi(key, `boats/${website.boat.externalId}`)).status).toBe(404);
  });
});

describe('keys', () => {
  it('stores no key in plain text', async () => {
    const documents = await Promise.all(
      ['apiKeys', 'apiKeyHashes'].map(collection => fetchServerRecords(collection, website.admin)),
    );

    expect(documents.flat()).toHaveLength(2);
    expect(JSON.stringify(documents)).not.toContain(website.key);
  });

  it('responds to a wrong key with 401', async () => {
    expect((await requestApi('kls_wrong', 'boats')).status).toBe(401);
  });

  it('ignores a revocation by another workgroup', async () => {
    await callAs(await createAdmin(), revokeApiKeyContract, { apiKeyId: website.apiKeyId });

    expect((await requestApi(website.key, 'boats')).status).toBe(200);
  });

  it('responds with 403 for a deactivated workgroup', async () => {
    const { admin, key } = await createWebsite();

    await setWorkgroupAccess(admin.workgroupId, false);

    expect((await requestApi(key, 'boats')).status).toBe(403);
  });
});

describe('invalid requests', () => {
  it.each([
    ['limit', 'boats?limit=500', undefined],
    ['email', 'enquiries', { ...SENDER, email: 'anke' }],
    ['name', 'enquiries', { ...SENDER, name: ' ' }],
    ['boatId', 'visits', { boatId: 'a/b' }],
    ['body', 'visits', []],
  ])('responds with 400 naming %s', async (field, path, body) => {
    expect(await requestApi(website.key, path, body)).toMatchObject({
      status: 400,
      body: { error: { field } },
    });
  });

  it('responds to an oversized body with 413', async () => {
    const response = await requestApi(website.key, 'enquiries', {
      ...SENDER,
      message: 'a'.repeat(40_000),
    });

    expect(response.status).toBe(413);
  });

  it('responds to the eleventh enquiry of a client with 429', async () => {
    const { key } = await createWebsite();
    const sendEnquiry = () => requestApi(key, 'enquiries', { ...SENDER, requestId: 'same' });
    for (let index = 0; index < 10; index += 1) expect((await sendEnquiry()).status).toBe(202);

    expect((await sendEnquiry()).status).toBe(429);
  });
});
