import { Timestamp } from 'firebase/firestore/lite';
import { createCallers, type Callers } from '../support/callers';
import { createActivity, createContact } from '../support/factories';
import { canUpdate } from '../support/rules';

let callers: Callers;

beforeAll(async () => {
  callers = await createCallers();
});

it('refuses a client write to lastContactAt', async () => {
  const { id } = await createContact(callers.owner);

  expect(await canUpdate(callers.owner, `contacts/${id}`, { lastContactAt: Timestamp.now() })).toBe(
    false,
  );
});

it.each([
  ['refuses a translation from a client', { translations: { de: 'Zwei Kabinen' } }, false],
  ['refuses an edit that keeps a stale translation', { text: 'Two cabins' }, false],
  ['allows an edit that clears the translations', { text: 'Two cabins', translations: {} }, true],
])('%s', async (_description, changes, isExpectedToPass) => {
  const { id } = await createActivity(callers.owner, { translations: { de: 'Drei Kabinen' } });

  expect(await canUpdate(callers.owner, `activities/${id}`, changes)).toBe(isExpectedToPass);
});
