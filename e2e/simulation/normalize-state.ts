const ORDERED_LIST_KEYS = ['blocks', 'teams', 'positions', 'documentKinds'];
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;

function getRowKey({ id, playerId, memberId }) {
  return [id, playerId, memberId].join();
}

/** Sorts the lists whose order has no meaning, and writes every timestamp in one format. */
export function normalizeState(value, key?) {
  if (Array.isArray(value)) {
    const rows = value.map((row) => normalizeState(row));
    if (ORDERED_LIST_KEYS.includes(key)) return rows;
    return rows.sort((first, second) => getRowKey(first).localeCompare(getRowKey(second)));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([name, field]) => [name, normalizeState(field, name)]),
    );
  }
  return TIMESTAMP_PATTERN.test(value) ? new Date(value).toISOString() : value;
}
