import { createCallers, type Callers } from '../support/callers';
import { createQuote } from '../support/quotes';
import { canUpdate } from '../support/rules';

let callers: Callers;

beforeAll(async () => {
  callers = await createCallers();
});

it.each([
  ['draft', { discountPct: 50, vatPct: 30 }, true],
  ['draft', { discountPct: 50.5 }, false],
  ['draft', { discountPct: -1 }, false],
  ['draft', { vatPct: 31 }, false],
  ['draft', { lang: 'pt' }, false],
  ['sent', { status: 'accepted' }, true],
  ['sent', { status: 'draft' }, false],
  ['sent', { discountPct: 20 }, false],
] as const)('decides an update of a %s quote to %j: %s', async (status, fields, expected) => {
  const { id } = await createQuote(callers.owner, { status });

  expect(await canUpdate(callers.owner, `quotes/${id}`, fields)).toBe(expected);
});

it.each([
  ['colleague', true],
  ['inactive', false],
  ['otherWorkgroup', false],
] as const)('decides a handover to the %s user: %s', async (recipient, expected) => {
  const { id } = await createQuote(callers.owner, { status: 'sent' });

  expect(
    await canUpdate(callers.owner, `quotes/${id}`, { ownerUserId: callers[recipient].id }),
  ).toBe(expected);
});
