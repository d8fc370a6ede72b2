import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { formatTime, toIsoDate, toLocalNoon } from '../src';
import { THREE_ON_TIME, computeState } from './fixtures';

const expectedState = computeState('2027-11-20', { payments: THREE_ON_TIME });

describe.each(['America/New_York', 'Pacific/Auckland', 'America/Santiago'])(
  'on a device in %s',
  (timeZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', timeZone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    });
    afterEach(() => vi.unstubAllEnvs());

    test('due dates and quotes stay the same', () => {
      expect(computeState('2027-11-20', { payments: THREE_ON_TIME })).toEqual(
        expectedState
      );
    });

    test('a birth date survives the date picker', () => {
      expect(toIsoDate(toLocalNoon('1990-04-01'))).toBe('1990-04-01');
    });

    test('a slot shows Singapore time', () => {
      expect(formatTime('2027-03-14T14:30:00+08:00')).toBe('2:30 pm');
    });
  }
);
