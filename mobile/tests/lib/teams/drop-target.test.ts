import { findDropTarget, getEdgeScrollStep } from '@/lib/teams/drop-target';
import { buildLineupBoard } from '@tests/lib/factories';

describe('findDropTarget', () => {
  const {
    teams,
    pool: [ana],
  } = buildLineupBoard({ blue: [{ id: 'ana' }], red: [{ id: 'ben' }, { id: 'cai' }] });
  const metrics = { columnWidth: 100, columnGap: 10, rowHeight: 40 };

  it('targets a swap with the player under the point', () => {
    expect(findDropTarget({ x: 150, y: 50 }, ana!, teams, metrics)).toMatchObject({
      teamId: 'red',
      player: { id: 'cai' },
    });
  });

  it.each([
    ['on the header', -20],
    ['below the last row', 90],
  ])('targets a move %s', (_area, y) => {
    expect(findDropTarget({ x: 150, y }, ana!, teams, metrics)).toEqual({
      teamId: 'red',
      player: undefined,
    });
  });

  it.each([
    ["on the player's own team", 50],
    ['left of the board', -5],
    ['right of the board', 230],
  ])('returns null %s', (_area, x) => {
    expect(findDropTarget({ x, y: 10 }, ana!, teams, metrics)).toBeNull();
  });
});

describe('getEdgeScrollStep', () => {
  it.each([
    [-30, -18],
    [28, -9],
    [200, 0],
    [372, 9],
    [450, 18],
  ])('scrolls at offset %i of 400 by %i', (offset, step) => {
    expect(getEdgeScrollStep(offset, 400)).toBe(step);
  });
});
