import { Platform } from 'react-native';
import { createHttpApi } from '../http/createHttpApi';
import type { CrashReporter, Services } from '../Services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clipboard } from './clipboard';
import { createDevice } from './device';
import { draftFiles } from './draftFiles';
import { IosDatePicker } from './IosDatePicker';
import { tokenStore } from './keychain';
import { createNetwork } from './network';
import { createNotifications, type ReminderPresses } from './notifications';
import { photos } from './photos';
import { readApiUrl, readWalletSettings } from './settings';
import { sharing } from './sharing';
import { Skeleton } from './Skeleton';
import { openStorage } from './storage';
import { createWallet } from './wallet';

/** Rejects when API_URL is invalid or the keychain fails. */
export async function createNativeServices(
  crashReporter: CrashReporter,
  reminderPresses: ReminderPresses
): Promise<Services> {
  const baseUrl = readApiUrl();
  const storage = await openStorage();

  return {
    api: createHttpApi({ baseUrl, tokenStore }),
    storage,
    draftFiles,
    network: createNetwork(),
    clipboard,
    sharing,
    photos,
    wallet: createWallet(readWalletSettings()),
    notifications: createNotifications(storage, reminderPresses),
    device: createDevice(),
    crashReporter,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    Skeleton,
  };
}
