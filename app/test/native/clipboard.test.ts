import { NativeModules } from 'react-native';
import { clipboard } from '../../src/services/native/clipboard';

test('copied text reaches the system clipboard', () => {
  clipboard.copyText('LN7K2M');
  expect(NativeModules.RNCClipboard.setString.mock.lastCall[0]).toBe('LN7K2M');
});
