import {
  ApiError,
  createHttpApi,
  type Api,
  type Network,
  type Services,
  type Sharing,
  type TokenStore,
  type Wallet,
} from '@lunas/app';
import { formatMoney } from '@lunas/core';
import { focusManager } from '@tanstack/react-query';
import { version } from '../../package.json';
import { DatePicker } from './DatePicker';
import { deviceStore, subscribeToDeviceEvents } from './deviceState';
import { draftFiles } from './draftFiles';
import { notifications } from './notifications';
import { photos } from './photos';
import { Skeleton } from './Skeleton';
import { showSystemDialog } from './systemDialog';

const tokenStore: TokenStore = {
  readTokens: async () => JSON.parse(localStorage.getItem('tokens') ?? 'null'),
  writeTokens: async (tokens) =>
    localStorage.setItem('tokens', JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem('tokens'),
};

const network: Network = {
  subscribeToConnection(listener) {
    const notify = (): void =>
      listener(navigator.onLine && !deviceStore.getState().isOffline);
    const subscription = new AbortController();
    window.addEventListener('online', notify, subscription);
    window.addEventListener('offline', notify, subscription);
    const unsubscribeFromStore = deviceStore.subscribe(notify);
    notify();
    return () => {
      subscription.abort();
      unsubscribeFromStore();
    };
  },
};

const sharing: Sharing = {
  async shareText(text) {
    await showSystemDialog('Share sheet (stand-in)', text, ['Close']);
  },
  async shareFile({ fileName, mediaType, base64 }) {
    Object.assign(document.createElement('a'), {
      download: fileName,
      href: `data:${mediaType};base64,${base64}`,
    }).click();
  },
  // A download leaves no temporary copy.
  deleteSharedFiles: async () => {},
};

const wallet: Wallet = {
  provider: 'google_pay',
  isAvailable: async () => true,
  async requestToken({ amount, payeeName }) {
    const choice = await showSystemDialog(
      'Wallet sheet (stand-in)',
      `Pay ${formatMoney(amount)} to ${payeeName}`,
      ['Approve', 'Close']
    );
    return choice === 'Approve' ? `wallet-token-${crypto.randomUUID()}` : null;
  },
};

/** Makes requests fail while the panel's Offline switch is on. */
function addOfflineSwitch(api: Api): Api {
  return new Proxy(api, {
    get(target, name: keyof Api) {
      const needsNetwork =
        name !== 'signOut' && name !== 'subscribeToSessionExpiry';
      return needsNetwork && deviceStore.getState().isOffline
        ? () => Promise.reject(new ApiError('no_connection'))
        : target[name];
    },
  });
}

export function createBrowserServices(): Services {
  subscribeToDeviceEvents(({ type }) => {
    if (type === 'restart') {
      location.reload();
    } else if (type === 'foreground') {
      // The page never left the foreground, so AppState has no change to report.
      focusManager.onFocus();
    }
  });

  return {
    api: addOfflineSwitch(createHttpApi({ baseUrl: '/api', tokenStore })),
    storage: localStorage,
    draftFiles,
    network,
    sharing,
    photos,
    wallet,
    notifications,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    device: {
      appVersion: version,
      isCompromised: deviceStore.getState().isCompromised,
      async openAppSettings() {
        await showSystemDialog(
          'Settings (stand-in)',
          'Change permissions under Phone in the dev panel.',
          ['Close']
        );
      },
    },
    crashReporter: { reportError: (error) => console.error(error) },
    DatePicker,
    Skeleton,
  };
}
