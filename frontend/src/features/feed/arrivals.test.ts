import { withoutArrivals } from './arrivals';

const list = (ids) => [...ids].map((id) => ({ id }));

test.each([
  ['new ones above and between are held', 'abc', 'xaybc', 'abc'],
  ['an older page is let in', 'abc', 'xabcde', 'abcde'],
  ['what is gone goes', 'abc', 'ac', 'ac'],
  ['a list with nothing in common is shown', 'abc', 'xyz', 'xyz'],
])('%s', (_name, shown, fresh, expected) => {
  expect(withoutArrivals(list(shown), list(fresh))).toEqual(list(expected));
});
