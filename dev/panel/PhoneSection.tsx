import { formatDate, formatTime, toSingaporeDate } from '@lunas/core';
import type { JSX } from 'react';
import { useStore } from 'zustand';
import {
  deviceStore,
  sendDeviceEvent,
  type DeviceSwitches,
} from '../device/deviceState';

const SWITCHES: [keyof DeviceSwitches, string][] = [
  ['isOffline', 'Offline'],
  ['isCompromised', 'Rooted (after a restart)'],
  ['deniesCamera', 'Deny the camera'],
  ['deniesGallery', 'Deny photos'],
  ['deniesNotifications', 'Deny notifications'],
];

export function PhoneSection(): JSX.Element {
  const device = useStore(deviceStore);
  return (
    <section aria-label="Phone">
      <h2>Phone</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name} className="switch">
          <input
            type="checkbox"
            checked={device[name]}
            onChange={(event) =>
              deviceStore.setState({ [name]: event.target.checked })
            }
          />
          {label}
        </label>
      ))}
      <div className="actions">
        <button onClick={() => sendDeviceEvent({ type: 'foreground' })}>
          Return to the app
        </button>
        <button onClick={() => sendDeviceEvent({ type: 'restart' })}>
          Restart the app
        </button>
      </div>
      <details>
        <summary>
          Scheduled reminders{' '}
          <span className="status">{device.reminders.length}</span>
        </summary>
        {device.reminders.map(({ id, fireAt, title, target }) => (
          <p key={id}>
            <button
              className="copy"
              title="Press it"
              onClick={() => sendDeviceEvent({ type: 'reminderPress', target })}
            >
              {title}
            </button>
            <small>
              {formatDate(toSingaporeDate(fireAt))}, {formatTime(fireAt)}
            </small>
          </p>
        ))}
      </details>
    </section>
  );
}
