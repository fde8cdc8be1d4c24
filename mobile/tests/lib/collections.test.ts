import { pickChangedFields, sortBy, toggleItem } from '@/lib/collections';

describe('sortBy', () => {
  it('breaks ties with later keys', () => {
    expect(
      sortBy(
        [1, 2, 3, 4],
        (value) => value % 2,
        (value) => -value,
      ),
    ).toEqual([4, 2, 3, 1]);
  });

  it('keeps the order of equal items', () => {
    expect(sortBy(['wing', 'hooker', 'prop'], (word) => word.length)).toEqual([
      'wing',
      'prop',
      'hooker',
    ]);
  });
});

describe('toggleItem', () => {
  it.each([
    [2, [1]],
    [3, [1, 2, 3]],
  ])('toggles %i in [1,2] to give %j', (item, expected) => {
    expect(toggleItem([1, 2], item)).toEqual(expected);
  });
});

describe('pickChangedFields', () => {
  it('compares fields by value', () => {
    const changes = pickChangedFields(
      { position: 'prop', kinds: ['Passport'] },
      { position: null, kinds: ['Passport'] },
    );

    expect(changes).toEqual({ position: null });
  });
});
