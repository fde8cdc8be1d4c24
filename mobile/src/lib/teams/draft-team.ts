/** A player in a draft team, or a level-0 placeholder that pads a smaller team. */
export interface Slot<Player> {
  player: Player | null;
  level: number;
  position: string | null;
}

/** A team under construction. Its totals are kept current, so that a swap is checked in O(1). */
export class DraftTeam<Player> {
  readonly slots: Slot<Player>[] = [];
  levelSum = 0;
  playerCount = 0;
  private readonly countByPosition = new Map<string | null, number>();

  countPosition(position: string | null): number {
    return position === null ? 0 : (this.countByPosition.get(position) ?? 0);
  }

  setSlot(index: number, slot: Slot<Player>): void {
    const previousSlot = this.slots[index];
    if (previousSlot !== undefined) this.updateTotals(previousSlot, -1);
    this.slots[index] = slot;
    this.updateTotals(slot, 1);
  }

  listPlayers(): Player[] {
    return this.slots.flatMap(({ player }) => (player === null ? [] : [player]));
  }

  private updateTotals(slot: Slot<Player>, sign: 1 | -1): void {
    if (slot.player === null) return;
    this.levelSum += sign * slot.level;
    this.playerCount += sign;
    this.countByPosition.set(slot.position, this.countPosition(slot.position) + sign);
  }
}
