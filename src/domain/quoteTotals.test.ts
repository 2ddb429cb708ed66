import fc from 'fast-check';
import { calculateQuoteTotals } from './quoteTotals';

const NO_LINES = { optionals: [], customLines: [] };

it('rounds half a cent up where floating point would round it down', () => {
  const totals = calculateQuoteTotals({
    ...NO_LINES,
    basePriceEur: 103_695,
    discountPct: 5,
    vatPct: 22,
  });

  expect(totals.totalEur).toBe(120_182.51);
});

it('rounds the total once, not after the discount', () => {
  const totals = calculateQuoteTotals({
    ...NO_LINES,
    basePriceEur: 1.03,
    discountPct: 50,
    vatPct: 30,
  });

  expect(totals).toEqual({
    subtotalEur: 1.03,
    discountEur: 0.51,
    netEur: 0.52,
    vatEur: 0.15,
    totalEur: 0.67,
  });
});

it('applies the discount and VAT to optionals and custom lines', () => {
  const totals = calculateQuoteTotals({
    basePriceEur: 100_000,
    optionals: [{ priceEur: 3_000 }],
    customLines: [{ priceEur: 2_000 }],
    discountPct: 10,
    vatPct: 22,
  });

  expect(totals.totalEur).toBe(115_290);
});

it('gives amounts that add up to the total for any input', () => {
  const createHundredths = (max: number) => fc.nat(max * 100).map(value => value / 100);
  const amounts = fc.record({
    basePriceEur: createHundredths(10_000_000),
    discountPct: createHundredths(50),
    vatPct: createHundredths(30),
  });

  fc.assert(
    fc.property(amounts, input => {
      const { subtotalEur, discountEur, vatEur, totalEur } = calculateQuoteTotals({
        ...NO_LINES,
        ...input,
      });
      expect(subtotalEur - discountEur + vatEur).toBeCloseTo(totalEur, 4);
    }),
    { seed: 1 },
  );
});
