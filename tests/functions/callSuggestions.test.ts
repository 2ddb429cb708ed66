import fc from 'fast-check';
import { writeRecords } from '../../dev/writeRecords';
import { fetchCallSignals } from '../../functions/src/matches/fetchCallSignals';
import { rankOwnContacts } from '../../functions/src/matches/getCallSuggestions';
import { getDateInDays, getTimeDaysAgo } from '../../dev/seed/relativeTime';
import { DAY_MS } from '../../src/domain/calendarDate';
import { getCallSuggestionsContract } from '../../src/domain/callSuggestions';
import { EMPTY_HABITS } from '../../src/domain/contact';
import { callAs } from '../support/devices';
import {
  createActivity,
  createAdmin,
  createBoat,
  createCard,
  createContact,
  createMember,
  createTestId,
  fetchServerDocument,
  type TestUser,
} from '../support/factories';
import { waitUntil } from '../support/waitUntil';

async function fetchSuggestions(user: TestUser | null, timeZone = 'Europe/Rome') {
  return (await callAs(user, getCallSuggestionsContract, { timeZone })).suggestions;
}

it('adds days, new matches, recent enquiries and one open deadline', async () => {
  const user = await createAdmin();
  await Promise.all([createBoat(user), createBoat(user)]);
  const { id: contactId } = await createContact(user, {
    habits: { ...EMPTY_HABITS, boatTypes: ['motor'] },
    lastContactAt: getTimeDaysAgo(12),
  });
  await Promise.all([
    ...[1, 6, 8].map(dayCount =>
      createActivity(user, { contactId, type: 'enquiry', at: getTimeDaysAgo(dayCount) }),
    ),
    ...[2, 3].map(dayCount => createCard(user, { contactId, deadline: getDateInDays(dayCount) })),
  ]);
  await waitUntil(async () =>
    expect(await fetchServerDocument(`matches/${contactId}`)).toMatchObject({ newMatchCount: 2 }),
  );

  expect(await fetchSuggestions(user)).toMatchObject([{ contactId, score: 92 }]);
});

it('suggests no contact of a colleague or of another workgroup', async () => {
  const [owner, outsider] = await Promise.all([createAdmin(), createAdmin()]);
  const colleague = await createMember(owner);
  const { id: contactId } = await createContact(owner);
  await Promise.all(
    [colleague, outsider].map(user => createCard(user, { contactId, deadline: getDateInDays(2) })),
  );
  await waitUntil(async () =>
    expect(await fetchServerDocument(`matches/${contactId}`)).toBeDefined(),
  );

  expect(await fetchSuggestions(colleague)).toEqual([]);
  expect(await fetchSuggestions(outsider)).toEqual([]);
});

it.each([
  ['Europe/Rome', []],
  ['America/New_York', ['contact']],
])('decides who was called today by the calendar of %s', async (timeZone, expectedIds) => {
  const user = await createAdmin();
  await createActivity(user, {
    contactId: 'contact',
    type: 'call',
    at: Date.parse('2025-03-14T22:30Z'),
  });

  const signals = await fetchCallSignals(
    user.workgroupId,
    timeZone,
    Date.parse('2025-03-14T23:30Z'),
  );

  expect([...signals.calledContactIds]).toEqual(expectedIds);
});

it('counts the deadlines of open cards from today to the seventh day', async () => {
  const user = await createAdmin();
  await Promise.all([
    ...['2025-03-13', '2025-03-14', '2025-03-21', '2025-03-22'].map(deadline =>
      createCard(user, { deadline }),
    ),
    createCard(user, { deadline: '2025-03-15', columnId: 'won' }),
  ]);

  const { dueCards } = await fetchCallSignals(
    user.workgroupId,
    'UTC',
    Date.parse('2025-03-14T12:00Z'),
  );

  expect(dueCards.map(card => card.deadline)).toEqual(['2025-03-14', '2025-03-21']);
});

it('rejects an unknown time zone', async () => {
  await expect(fetchSuggestions(await createAdmin(), 'Europe/Atlantis')).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

it('equals a brute-force ranking', async () => {
  const now = Date.now();
  const rareBoolean = fc.nat(7).map(value => value === 0);
  const contactArbitrary = fc.record({
    dayCount: fc.option(fc.nat(40)),
    newMatchCount: fc.nat(3),
    enquiryCount: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 1, 3),
    hasDeadline: rareBoolean,
    wasCalledToday: rareBoolean,
  });

  const property = fc.asyncProperty(
    fc.array(contactArbitrary, { maxLength: 70, size: 'max' }),
    async rows => {
      const caller = { id: 'owner', workgroupId: createTestId() };
      const contacts = rows.map((row, index) => ({
        ...row,
        contactId: `${caller.workgroupId}-${100 + index}`,
        lastContactAt: row.dayCount === null ? null : now - row.dayCount * DAY_MS,
        score:
          Math.min(row.dayCount ?? 30, 30) +
          20 * row.newMatchCount +
          15 * row.enquiryCount +
          (row.hasDeadline ? 10 : 0),
      }));
      await writeRecords(
        'matches',
        contacts.map(({ contactId, lastContactAt, newMatchCount }) => ({
          id: contactId,
          workgroupId: caller.workgroupId,
          ownerUserId: caller.id,
          lastContactAt,
          newMatchCount,
        })),
      );
      const signals = {
        calledContactIds: new Set(
          contacts.filter(row => row.wasCalledToday).map(row => row.contactId),
        ),
        enquiries: contacts.flatMap(row => Array.from({ length: row.enquiryCount }, () => row)),
        dueCards: contacts
          .filter(row => row.hasDeadline)
          .map(row => ({ ...row, deadline: '2027-03-15' })),
      };
      const expectedRanking = contacts
        .filter(row => !row.wasCalledToday)
        .sort((a, b) => b.score - a.score || (a.lastContactAt ?? 0) - (b.lastContactAt ?? 0))
        .slice(0, 10)
        .map(({ contactId, score }) => ({ contactId, score }));

      expect(await rankOwnContacts(caller, signals, now)).toMatchObject(expectedRanking);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
