import { resetStores } from './fakes/mmkv';
import { resetNativeModules } from './fakes/nativeModules';

// Under Jest the library replaces its native store with one that ignores the encryption key.
jest.mock('react-native-mmkv', () => require('./fakes/mmkv'));

// Libraries look their native module up when they are imported.
resetNativeModules();

beforeEach(() => {
  resetNativeModules();
  resetStores();
});
