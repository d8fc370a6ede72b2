import JailMonkey from 'jail-monkey';
import { Linking } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import type { Device } from '../Services';

export function createDevice(): Device {
  return {
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    isCompromised: JailMonkey.isJailBroken(),
    openAppSettings: () => Linking.openSettings(),
  };
}
