/** The server's limits on text, in characters. A test compares them with the OpenAPI document. */
export const MAX_LENGTH = {
  name: 100,
  label: 40,
  phoneNumber: 40,
  email: 254,
  longText: 1000,
} as const;

export const MAX_COUNT = {
  blocks: 20,
  positions: 30,
  documentKinds: 10,
  invitedEmails: 200,
  linkedPlayers: 20,
} as const;

export const PASSWORD_LENGTH = { minCharacters: 8, maxBytes: 72 } as const;

export const BLOCK_MINUTES_RANGE = { min: 1, max: 240 } as const;
export const MIN_PLAYERS_RANGE = { min: 1, max: 30 } as const;
export const MIN_BIRTH_YEAR = 1950;
export const MAX_ROSTER_BYTES = 2 * 1024 * 1024;
