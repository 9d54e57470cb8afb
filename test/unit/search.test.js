import { containsWords } from '../../libs/search';

test.each([
  ['house lake', true],
  ['CAFE', true],
  ["owner's", true],
  ['north west', true],
  ['lake kitchen', false],
  ['.*', false]
])('the search "%s" matches: %s', (search, expected) => {
  expect(containsWords('Lakeside house, owner’s café, north-west', search)).toBe(expected);
});
