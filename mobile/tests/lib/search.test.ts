import { matchesQuery } from '@/lib/search';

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
