import { formatParticipants, suggestSignerRole } from './participants';

describe('formatParticipants', () => {
  it('drops blank and repeated names', () => {
    expect(formatParticipants(['Mia', ' ', 'Selin, Mia '])).toBe('Mia, Selin');
  });
});

describe('suggestSignerRole', () => {
  it.each([
    ['Mutter', 'parent'],
    ['Kindsvater', 'parent'],
    ['Amtsvormund', 'guardian'],
    ['Großmutter', 'other'],
    ['Pflegemutter', 'other'],
  ])('suggests for %s the role %s', (relation, expectedRole) => {
    expect(suggestSignerRole(relation)).toBe(expectedRole);
  });
});
