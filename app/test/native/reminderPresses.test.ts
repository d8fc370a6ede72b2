import notifee, { EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { listenForReminderPresses } from '../../src/services/native/notifications';

const { NotifeeApiModule } = NativeModules;
const TARGET = { kind: 'appointment', id: 'appointment-1' };
const NOTIFICATION = {
  id: 'a',
  data: { ...TARGET, fireAt: '2027-02-15T01:00:00.000Z' },
};

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
let presses;
let listener;

beforeEach(() => {
  presses = listenForReminderPresses();
  listener = jest.fn();
});

function emitEvent(type, notification = NOTIFICATION) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification },
  });
}

test('a press in the foreground reports its target', () => {
  presses.subscribeToPress(listener);
  emitEvent(EventType.PRESS);
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('a press in the background is kept until a listener subscribes', async () => {
  const [handleBackgroundEvent] = onBackgroundEvent.mock.lastCall;
  await handleBackgroundEvent({
    type: EventType.PRESS,
    detail: { notification: NOTIFICATION },
  });
  presses.subscribeToPress(listener);
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('the press that launched the app is reported', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  presses.subscribeToPress(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('a launch press that also arrives as an event is reported once', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  presses.subscribeToPress(listener);
  emitEvent(EventType.PRESS);
  await flushPromises();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a later subscriber does not receive an earlier press', () => {
  const unsubscribe = presses.subscribeToPress(jest.fn());
  emitEvent(EventType.PRESS);
  unsubscribe();
  presses.subscribeToPress(listener);
  expect(listener).not.toHaveBeenCalled();
});

test('a reminder rescheduled under the same id can be pressed again', () => {
  presses.subscribeToPress(listener);
  emitEvent(EventType.PRESS);
  emitEvent(EventType.PRESS, {
    id: 'a',
    data: { ...TARGET, fireAt: '2027-02-16T01:00:00.000Z' },
  });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a delivery is not a press', () => {
  presses.subscribeToPress(listener);
  emitEvent(EventType.DELIVERED);
  expect(listener).not.toHaveBeenCalled();
});

test('a notification without a target is ignored', () => {
  presses.subscribeToPress(listener);
  emitEvent(EventType.PRESS, { id: 'other' });
  expect(listener).not.toHaveBeenCalled();
});
