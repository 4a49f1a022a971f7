import { createSearchKey, createSearchMatcher } from './search';

const names = ['Müller', 'Strauß', 'Yılmaz', 'Öztürk', 'İlker'];

it.each([
  ['müller', ['Müller']],
  ['MÜLLER', ['Müller']],
  ['mueller', ['Müller']],
  ['muller', ['Müller']],
  ['mu\u0308ller', ['Müller']],
  ['strauss', ['Strauß']],
  ['yilmaz', ['Yılmaz']],
  ['ozturk', ['Öztürk']],
  ['ilker', ['İlker']],
  ['%', []],
])('the query %s finds %j', (query, expected) => {
  const isMatch = createSearchMatcher(query);

  expect(names.filter((name) => isMatch(createSearchKey(name)))).toEqual(expected);
});
