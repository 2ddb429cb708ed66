import { getModelTitle, isPriceListExpired, priceListSchema } from './priceList';

it.each([
  ['Levante', '28 Open', 'Levante 28 Open'],
  ['LEVANTE', 'Levante 28 Open', 'Levante 28 Open'],
  ['Riva', 'Rivamare', 'Riva Rivamare'],
])('titles shipyard %s and model %s as %s', (shipyard, model, expected) => {
  expect(getModelTitle({ shipyard, model })).toBe(expected);
});

it.each([
  ['2027-03-14', true],
  ['2027-03-15', false],
  [null, false],
])('on 2027-03-15, reports validUntil %s as expired: %s', (validUntil, expected) => {
  const priceList = priceListSchema.parse({
    id: 'list',
    workgroupId: 'group',
    basePriceEur: 1,
    validUntil,
  });

  expect(isPriceListExpired(priceList, '2027-03-15')).toBe(expected);
});
