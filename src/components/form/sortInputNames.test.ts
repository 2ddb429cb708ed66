import { sortInputNames } from './sortInputNames';

it('puts a row that mounted last after the other rows of its list', () => {
  expect(sortInputNames(['name', 'phones[0]', 'emails[0]', 'phones[1]'])).toEqual([
    'name',
    'phones[0]',
    'phones[1]',
    'emails[0]',
  ]);
});

it('keeps the inputs of one row together', () => {
  const names = ['lines[0].label', 'lines[0].price', 'vat', 'lines[1].label', 'lines[1].price'];

  expect(sortInputNames(names)).toEqual([
    'lines[0].label',
    'lines[0].price',
    'lines[1].label',
    'lines[1].price',
    'vat',
  ]);
});
