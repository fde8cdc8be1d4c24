import type { HealthRecord, Mutation, NewPlayer, Player } from '@/api/schema';
import { hasFields, pickChangedFields } from '@/lib/collections';
import { DEFAULT_LEVEL, EMPTY_HEALTH_FIELDS } from '@/lib/roster';
import { isSameLabel } from '@/lib/search';

const NEGATIVE_ANSWER = /^(none|no|nil|n\/a|ninguna|ninguno|no tiene|-+)\.?$/i;

type HealthFields = typeof EMPTY_HEALTH_FIELDS;

export interface PlayerValues extends HealthFields {
  name: string;
  birthYear: string;
  level: number;
  position: string;
}

/** "None" is stored as empty, so that it raises no health marker. */
function parseHealthNote(text: string): string {
  return NEGATIVE_ANSWER.test(text.trim()) ? '' : text.trim();
}

function pickHealthFields(source: HealthFields): HealthFields {
  return {
    allergies: parseHealthNote(source.allergies),
    medications: parseHealthNote(source.medications),
    bloodType: source.bloodType,
    coverage: source.coverage.trim(),
    coverageNumber: source.coverageNumber.trim(),
  };
}

function parsePlayerFields({
  name,
  birthYear,
  level,
  position,
}: PlayerValues): Omit<NewPlayer, 'id'> {
  return { name: name.trim(), birthYear: Number(birthYear), level, position: position || null };
}

export function buildPlayerValues(
  player: Player | undefined,
  record: HealthRecord | undefined,
): PlayerValues {
  return {
    name: player?.name ?? '',
    birthYear: player?.birthYear?.toString() ?? '',
    level: player?.level ?? DEFAULT_LEVEL,
    position: player?.position ?? '',
    ...pickHealthFields(record ?? EMPTY_HEALTH_FIELDS),
  };
}

export function hasMatchingPlayer(players: readonly Player[], values: PlayerValues): boolean {
  const { name, birthYear } = parsePlayerFields(values);
  return players.some((player) => player.birthYear === birthYear && isSameLabel(player.name, name));
}

/** Returns the mutations for the fields that differ between `initialValues` and `values`. */
export function buildPlayerMutations(
  { playerId, isNew }: { playerId: string; isNew: boolean },
  initialValues: PlayerValues,
  values: PlayerValues,
): Mutation[] {
  const fields = parsePlayerFields(values);
  const playerChanges = pickChangedFields(parsePlayerFields(initialValues), fields);
  const healthChanges = pickChangedFields(
    pickHealthFields(initialValues),
    pickHealthFields(values),
  );
  const mutations: Mutation[] = [];
  if (isNew) mutations.push({ kind: 'create_player', player: { id: playerId, ...fields } });
  else if (hasFields(playerChanges))
    mutations.push({ kind: 'update_player', playerId, changes: playerChanges });
  if (hasFields(healthChanges))
    mutations.push({ kind: 'update_health_record', playerId, changes: healthChanges });
  return mutations;
}
