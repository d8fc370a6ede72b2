import type { IsoDate, Tokens } from '@lunas/core';
import type { ComponentType } from 'react';
import type { Api } from './Api';
import type { DraftFiles } from './DraftFiles';
import type { Notifications } from './Notifications';
import type { Photos } from './Photos';
import type { Wallet } from './Wallet';

export interface TokenStore {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** Encrypted at rest. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface Network {
  /** Calls `listener` with the current state soon after, and on each change. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}

export interface Clipboard {
  copyText(text: string): void;
}

interface SharedFile {
  /** With its extension. */
  fileName: string;
  mediaType: 'application/pdf' | 'image/png';
  base64: string;
}

/** The share sheet. Closing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copies that `shareFile` made. */
  deleteSharedFiles(): Promise<void>;
}

export interface Device {
  appVersion: string;
  /** Rooted or jailbroken. */
  isCompromised: boolean;
  openAppSettings(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Mounted to open the picker, and unmounted after either callback. */
export interface DatePickerProps {
  title: string;
  confirmLabel: string;
  value: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  onConfirm: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** A column of full-width rounded blocks, `spacing.lg` apart. */
export interface SkeletonProps {
  blockHeights: readonly number[];
}

/** Everything outside the app's own code. The entry point hands it to `App`. */
export interface Services {
  api: Api;
  storage: KeyValueStorage;
  draftFiles: DraftFiles;
  network: Network;
  clipboard: Clipboard;
  sharing: Sharing;
  photos: Photos;
  wallet: Wallet;
  notifications: Notifications;
  device: Device;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  Skeleton: ComponentType<SkeletonProps>;
}
