import { createPhoneUrl } from './phoneNumbers';

it.each([
  ['335 555 0110', 'tel:+393355550110'],
  ['+49 (0)151 23456789', 'tel:+4915123456789'],
  ['+1 (202) 555-0143 ext. 12', 'tel:+12025550143;ext=12'],
  ['1530', 'tel:1530'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone, 'IT')).toBe(expectedUrl);
});
