import { getInitials, listShortNames, sortByText } from '@/lib/names';

describe('getInitials', () => {
  it.each([
    ['Sam Hughes', 'SH'],
    [' álvaro de la Cruz ', 'ÁC'],
    ['Finn', 'F'],
    ['', ''],
  ])('abbreviates "%s" to "%s"', (name, initials) => {
    expect(getInitials(name)).toBe(initials);
  });
});

describe('listShortNames', () => {
  it('adds an initial only to a shared first name', () => {
    expect(listShortNames(['Sam Hughes', 'Sam Doyle', 'Ana Ruiz'])).toEqual([
      'Sam H.',
      'Sam D.',
      'Ana',
    ]);
  });

  it('keeps the full names when the initial is shared too', () => {
    expect(listShortNames(['Sam Hughes', 'Sam Hall'])).toEqual(['Sam Hughes', 'Sam Hall']);
  });
});

describe('sortByText', () => {
  it('ignores letter case and accents', () => {
    expect(sortByText(['Zoe', 'ben', 'Álvaro'], (name) => name)).toEqual(['Álvaro', 'ben', 'Zoe']);
  });
});
