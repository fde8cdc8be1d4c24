import { isSameLabel, matchesQuery } from '@/lib/search';

describe('matchesQuery', () => {
  it.each([
    ['accents', 'Tomás Núñez', 'nunez'],
    ['letter case', 'Finn Doyle', 'FINN'],
    ['the kind of apostrophe', "Rory O'Neill", 'o’neill'],
    ['word order', 'Finn Doyle', 'doyle finn'],
  ])('ignores %s', (_difference, text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matchesQuery('Finn Doyle', 'finn hughes')).toBe(false);
  });
});

describe('isSameLabel', () => {
  it.each([
    ['Scrum half', 'scrum-half', true],
    ['Segunda línea', 'Segunda linea', true],
    ['Scrum-half', 'Fly-half', false],
  ])('compares %s with %s as %s', (first, second, expected) => {
    expect(isSameLabel(first, second)).toBe(expected);
  });
});
