import type { ComponentType } from 'react';

export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes access, since queries interleave with a transaction. */
export interface Database {
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** Commits when `task` resolves. Rolls back and rethrows when it rejects. */
  runTransaction: (task: () => Promise<void>) => Promise<void>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export type Unsubscribe = () => void;

export interface Lifecycle {
  /** `isConnected` is a hint: requests can succeed while it is false, and fail while it is true. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessibility label. */
  label: string;
  value: Date;
  /** `value` as the field displays it. */
  displayText: string;
  /** A BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
}

export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareCsvFile: (file: { fileName: string; content: string }) => Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling again with the same `id` replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The user-visible name of the Android channel. */
  channelName: string;
  /** The session screen that a tap opens. */
  target: NotificationTarget;
  /** Null shows the notification at once. */
  date: Date | null;
}

export interface NotificationTarget {
  sessionId: string;
  tab: 'responses' | 'live';
}

export interface Notifications {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: (channelName: string) => Promise<PermissionStatus>;
  /** Does nothing without permission. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}

export type FileSource = 'camera' | 'library' | 'document';

export type PickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface FileInfo {
  byteCount: number;
  /** Up to the first 16 bytes, which identify the file type. */
  headerBytes: Uint8Array;
}

export interface UploadRequest {
  /** The name given to `storeFile`. The content is sent as the multipart field `file`. */
  fileName: string;
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Files are addressed by name, because iOS changes the app's directory path on an update. */
export interface FileStore {
  getFileInfo: (uri: string) => Promise<FileInfo>;
  /** Copies `uri` to the document directory, which the system never clears. */
  storeFile: (uri: string, fileName: string) => Promise<void>;
  hasStoredFile: (fileName: string) => Promise<boolean>;
  /** Does nothing when the file is absent. */
  deleteStoredFile: (fileName: string) => Promise<void>;
  /** Resolves for every HTTP status and rejects on a network error. */
  uploadStoredFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Writes a downloaded file to the cache directory and returns its URI. */
  cacheFile: (file: {
    fileName: string;
    contentType: string;
    bytes: Uint8Array;
  }) => Promise<string>;
  /** Opens a cached file in the system viewer. */
  openFile: (uri: string, contentType: string) => Promise<void>;
  /** Deletes the picked and downloaded files, and keeps the stored ones. */
  deleteCachedFiles: () => Promise<void>;
  /** Deletes every stored, picked and cached file. */
  deleteAllFiles: () => Promise<void>;
}

/** Everything that the app needs from the phone. The entry point passes it to `AppRoot`. */
export interface DeviceServices {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  generateUuid: () => string;
  openDatabase: () => Promise<Database>;
  /** Deletes the database file, so that `openDatabase` creates an empty one. */
  deleteDatabase: () => Promise<void>;
  secureStorage: SecureStorage;
  lifecycle: Lifecycle;
  notifications: Notifications;
  fileStore: FileStore;
  sharing: Sharing;
  /** Returns a photo as a downscaled JPEG without metadata, and any other file unchanged. */
  pickFile: (source: FileSource) => Promise<PickResult>;
  /** Resolves to true when the user confirms. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
  callPhoneNumber: (phoneNumber: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Applies to the keyboard and the system's dialogs. `unspecified` follows the phone. */
  setNativeColorScheme: (colorScheme: 'light' | 'dark' | 'unspecified') => void;
  /** Fills a 52 point high form field and opens the system picker. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
