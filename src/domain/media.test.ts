import { isMediaUrl } from './media';

const BASE_URL = 'https://media.example';
const FILE_NAME = 'abcdefghij0123456789.jpg';

it('accepts a file in the given directory', () => {
  expect(
    isMediaUrl(`${BASE_URL}/workgroups/a/boats/1/${FILE_NAME}`, BASE_URL, 'a', 'boats/1'),
  ).toBe(true);
});

it.each([
  ['another workgroup', `${BASE_URL}/workgroups/b/boats/1/${FILE_NAME}`],
  ['another boat', `${BASE_URL}/workgroups/a/boats/12/${FILE_NAME}`],
  ['a longer host name', `${BASE_URL}.test/workgroups/a/boats/1/${FILE_NAME}`],
  ['a parent segment', `${BASE_URL}/workgroups/a/boats/1/../2/${FILE_NAME}`],
  ['a query string', `${BASE_URL}/workgroups/a/boats/1/${FILE_NAME}?acl`],
])('refuses a URL with %s', (_description, url) => {
  expect(isMediaUrl(url, BASE_URL, 'a', 'boats/1')).toBe(false);
});

it('refuses every URL when no base URL is configured', () => {
  expect(isMediaUrl(`/workgroups/a/logo/${FILE_NAME}`, '', 'a', 'logo')).toBe(false);
});
