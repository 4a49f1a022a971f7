import type { ComponentType } from 'react';

import type { ClockTime, Day } from '@/lib/dates';
import type { Unsubscribe } from '@/lib/emitter';

import type { BackgroundService } from './background-types';
import type { MediaService } from './media-types';
import type { NotificationService } from './notifications-types';

export interface KeyValueStorage {
  /** Resolves to null for a missing key, and rejects while the storage is locked. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Runs several statements without parameters. */
  execute(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** An encrypted directory. Files are addressed by name, because the app's container path can change. */
export interface FileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null for a missing file. */
  read(name: string): Promise<Uint8Array | null>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

/** One user's encrypted data. `key` is 32 bytes in hexadecimal. */
export interface VaultService {
  open(userId: string, key: string): Promise<{ connection: SqlConnection; files: FileStore }>;
  /** Succeeds when there is nothing to delete. The connection must be closed first. */
  delete(userId: string): Promise<void>;
}

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  responseType: 'text' | 'bytes';
  /** `totalBytes` is 0 when it is unknown. */
  onProgress?: (transferredBytes: number, totalBytes: number) => void;
}

export interface HttpResponse {
  status: number;
  body: string | Uint8Array;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface NetworkService {
  /** Rejects when the server cannot be reached or nothing was transferred for 15 seconds. */
  send(request: HttpRequest): Promise<HttpResponse>;
  /** Returns the function that closes the socket, after which no listener is called. */
  openSocket(url: string, listeners: SocketListeners): Unsubscribe;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Wall-clock values, so that the phone's own time zone plays no part. */
  value: Day | ClockTime;
  label: string;
  language: string;
  theme: 'light' | 'dark';
  onChange(value: Day | ClockTime): void;
  onClose(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Everything that the app needs from the phone. The entry point decides on the implementations. */
export interface DeviceServices {
  info: { deviceName: string; appVersion: string; languageCode: string };
  getNow(): Date;
  generateId(): string;
  /** 32 random bytes in hexadecimal. */
  generateKey(): string;
  /** Lower-case hexadecimal SHA-256 of the UTF-8 bytes. */
  hashText(text: string): Promise<string>;
  secureStorage: KeyValueStorage;
  /** Unencrypted, for settings only. */
  preferenceStorage: KeyValueStorage;
  vault: VaultService;
  network: NetworkService;
  biometrics: {
    /** False on a phone without a passcode. */
    isAvailable(): Promise<boolean>;
    authenticate(prompt: string): Promise<boolean>;
  };
  hideInAppSwitcher(): Promise<void>;
  playHaptic(kind: 'selection' | 'impact' | 'success' | 'error'): void;
  shareFile(file: SharedFile): Promise<void>;
  /** Opens a `tel:` or `mailto:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openAddressInMaps(address: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** `dialog` opens its own window and calls `onClose`. `inline` is placed in a sheet. */
  dateTimePicker: { presentation: 'dialog' | 'inline'; Component: ComponentType<DateTimePickerProps> };
  notifications: NotificationService;
  background: BackgroundService;
  media: MediaService;
}
