import { createDefaultBoard } from './defaultBoard';

it('has four open columns, a won one and a lost one', () => {
  expect(createDefaultBoard('en').columns.map(({ name, terminal }) => [name, terminal])).toEqual([
    ['Enquiry', 'none'],
    ['Viewing', 'none'],
    ['Offer', 'none'],
    ['Contract', 'none'],
    ['Won', 'won'],
    ['Lost', 'lost'],
  ]);
});
