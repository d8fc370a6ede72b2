import Config from 'react-native-config';
import { readApiUrl } from '../../src/services/native/settings';

afterEach(() => {
  global.__DEV__ = true;
});

test('a release build accepts an https address', () => {
  global.__DEV__ = false;
  expect(readApiUrl()).toBe('https://api.lender.example');
});

test.each([
  'http://api.lender.example',
  'http://127.0.0.1:3000',
  'api.lender.example',
  '',
  undefined,
])('a release build refuses API_URL=%s', (apiUrl) => {
  global.__DEV__ = false;
  Config.API_URL = apiUrl;
  expect(readApiUrl).toThrow('API_URL must start with https://;');
});

test('a debug build accepts an http address', () => {
  Config.API_URL = 'http://127.0.0.1:3000';
  expect(readApiUrl()).toBe('http://127.0.0.1:3000');
});
