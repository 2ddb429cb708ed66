import fc from 'fast-check';
import { calculateInsertion, compareCardOrder } from './cardOrder';

interface OrderedCard {
  id: string;
  order: number;
}

function createCards(orders: number[]): OrderedCard[] {
  return orders.map((order, index) => ({ id: `card${index}`, order })).sort(compareCardOrder);
}

function insertCard(cards: OrderedCard[], id: string, index: number): OrderedCard[] {
  const { order, renumberedCards } = calculateInsertion(cards, index);
  const cardsById = new Map(
    [...cards, ...renumberedCards, { id, order }].map(card => [card.id, card]),
  );
  return [...cardsById.values()].sort(compareCardOrder);
}

function listIds(cards: OrderedCard[]): string[] {
  return cards.map(card => card.id);
}

it('keeps a card dropped last in the last position', () => {
  expect(listIds(insertCard(createCards([5, 900]), 'a', 2))).toEqual(['card0', 'card1', 'a']);
});

it('inserts between cards with equal order values', () => {
  expect(listIds(insertCard(createCards([1, 1, 1]), 'z', 1))).toEqual([
    'card0',
    'z',
    'card1',
    'card2',
  ]);
});

it('renumbers no other card while a gap remains', () => {
  expect(calculateInsertion(createCards([1, 2]), 1)).toEqual({ order: 1.5, renumberedCards: [] });
});

it('keeps the order after 100 drops at one position', () => {
  const droppedIds = Array.from({ length: 100 }, (_, index) => `drop${index}`);

  const cards = droppedIds.reduce((column, id) => insertCard(column, id, 1), createCards([1, 2]));

  expect(listIds(cards)).toEqual(['card0', ...droppedIds.toReversed(), 'card1']);
});

it('inserts at the requested index for any order values', () => {
  const orders = fc.array(
    fc.oneof(fc.integer({ min: 0, max: 3 }), fc.double({ min: -1e6, max: 1e6, noNaN: true })),
  );
  const property = fc.property(orders, fc.nat(), (orderValues, position) => {
    const cards = createCards(orderValues);
    const index = position % (cards.length + 1);
    expect(listIds(insertCard(cards, 'new', index))).toEqual(
      listIds(cards).toSpliced(index, 0, 'new'),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
