import { createMessageExcerpt } from './messageExcerpt';

it('marks the words that start with a query word, whatever the case or accents', () => {
  const excerpt = createMessageExcerpt('The Bénéteau (surveyed) needs a resurvey', 'SURV bene');

  expect(excerpt.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual([
    'Bénéteau ',
    '(surveyed) ',
  ]);
});

it('starts four words before the first match', () => {
  const excerpt = createMessageExcerpt('one two three four five six survey', 'survey');

  expect(excerpt.map(({ text }) => text).join('')).toBe('… three four five six survey ');
});
