import Big from 'big.js';

export interface QuoteAmounts {
  basePriceEur: number;
  optionals: { priceEur: number }[];
  customLines: { priceEur: number }[];
  discountPct: number;
  vatPct: number;
}

function roundToCents(amount: Big.BigSource): Big {
  return new Big(amount).round(2, Big.roundHalfUp);
}

/**
 * The total is rounded once, from the unrounded net. The discount and the VAT are differences of
 * rounded amounts, so the printed lines always add up.
 */
export function calculateQuoteTotals(amounts: QuoteAmounts) {
  const subtotal = [...amounts.optionals, ...amounts.customLines].reduce(
    (sum, line) => sum.plus(roundToCents(line.priceEur)),
    roundToCents(amounts.basePriceEur),
  );
  const exactNet = subtotal.times(new Big(100).minus(amounts.discountPct)).div(100);
  const total = roundToCents(exactNet.times(new Big(100).plus(amounts.vatPct)).div(100));
  const net = roundToCents(exactNet);
  return {
    subtotalEur: subtotal.toNumber(),
    discountEur: subtotal.minus(net).toNumber(),
    netEur: net.toNumber(),
    vatEur: total.minus(net).toNumber(),
    totalEur: total.toNumber(),
  };
}
