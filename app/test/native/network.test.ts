import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createNetwork } from '../../src/services/native/network';

let listener;
let unsubscribe;

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  global.fetch = jest.fn(async () => ({ status: 204 }));
  listener = jest.fn();
  unsubscribe = createNetwork().subscribeToConnection(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test('a new listener receives the current state', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a lost connection is reported', () => {
  emitState({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state counts as connected', () => {
  emitState({ type: 'none', isConnected: false });
  emitState({ type: 'unknown', isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('no reachability probe is sent', () => {
  emitState({ type: 'cellular', isConnected: true });
  expect(fetch).not.toHaveBeenCalled();
});
