import { Linking } from 'react-native';

export function dialPhone(phone: string): void {
  // A device with no dialler rejects; the number is on the screen already.
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => undefined);
}
