import type { Language } from '@/api/schema';
import type { Database } from '@/device/device-services';

export interface Preferences {
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: 'system' | 'light' | 'dark';
  hasDismissedNotificationPrompt: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  appearance: 'system',
  hasDismissedNotificationPrompt: false,
};

/** Values that outlive a sign-out. */
interface Settings {
  preferences: Partial<Preferences>;
  clientId: string;
  /** The member whom the cache and the queues belong to. */
  ownerMemberId: string;
  isSignedIn: boolean;
}

export async function readSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
): Promise<Settings[Key] | null> {
  const [row] = await database.queryRows<{ value: string }>(
    'SELECT value FROM setting WHERE key = ?',
    [key],
  );
  return row === undefined ? null : (JSON.parse(row.value) as Settings[Key]);
}

export function writeSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return database.runStatement('INSERT OR REPLACE INTO setting VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
