import { backOfficeRoutes, borrowerRoutes, toSingaporeTime } from '@lunas/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { PROFILE, signInBorrower } from './support/accounts';
import { setUpBackend } from './support/backend';
import {
  countOutcomes,
  getFieldErrors,
  getOutcome,
  repeatCall,
} from './support/http';

const TODAY = '2027-01-15';
const SUNDAY = '2027-01-17';
const MONDAY = '2027-01-18';

const backend = setUpBackend();
let borrower;

beforeEach(async () => {
  await backend.query('delete from appointments; delete from opening_hours');
  borrower = await signInBorrower(backend);
});

function bookSlot(date, time, client = borrower) {
  const body = { purpose: 'consultation', startAt: `${date}T${time}:00+08:00` };
  return client.call(borrowerRoutes.bookAppointment, { body });
}

function changeAppointment(params, body) {
  return borrower.call(borrowerRoutes.changeAppointment, { params, body });
}

function listSlots(date) {
  return borrower.call(borrowerRoutes.listSlots, { query: { date } });
}

async function listFreeTimes(date) {
  const { items } = await listSlots(date);
  return items
    .filter(({ available }) => available)
    .map(({ startAt }) => toSingaporeTime(startAt));
}

function openOnMondays(opens, closes, closedDates = []) {
  const body = { weekly: [{ weekday: 1, opens, closes }], closedDates };
  return backend.backOffice.call(backOfficeRoutes.saveOpeningHours, { body });
}

describe('slots', () => {
  test('follow default hours until the back office sets its own', async () => {
    expect(await listFreeTimes(MONDAY)).toHaveLength(16);
  });

  test('are the half hours that fit in the opening hours', async () => {
    await openOnMondays('09:15', '10:30');
    expect(await listFreeTimes(MONDAY)).toEqual(['09:15', '09:45']);
  });

  test('that have started are unavailable', async () => {
    backend.setClock(TODAY, '17:00:00');
    borrower = await signInBorrower(backend);
    expect(await listFreeTimes(TODAY)).toEqual(['17:30']);
  });

  test('that overlap a booking made under other hours are unavailable', async () => {
    await bookSlot(MONDAY, '10:00');
    await openOnMondays('09:45', '11:15');
    expect(await listFreeTimes(MONDAY)).toEqual(['10:45']);
  });

  test('on a closed day point past full and closed days to a free one', async () => {
    await openOnMondays('10:00', '10:30', ['2027-01-25']);
    await bookSlot(MONDAY, '10:00');
    expect(await listSlots(SUNDAY)).toMatchObject({
      items: [],
      nextAvailableDate: '2027-02-01',
    });
  });

  test('end 60 days ahead', async () => {
    expect(await listFreeTimes('2027-03-16')).not.toEqual([]);
    expect(await listSlots('2027-03-17')).toMatchObject({
      items: [],
      nextAvailableDate: null,
    });
  });
});

describe('booking', () => {
  test('50 borrowers racing for one slot yield one booking', async () => {
    const borrowers = await Promise.all(
      repeatCall(50, () => signInBorrower(backend))
    );
    const calls = borrowers.map((client) => bookSlot(MONDAY, '10:00', client));
    expect(await countOutcomes(calls)).toEqual({ ok: 1, slot_taken: 49 });
  });

  test("one's own slot again returns the same appointment", async () => {
    const [first, second] = await Promise.all(
      repeatCall(2, () => bookSlot(MONDAY, '10:00'))
    );
    expect(second).toEqual(first);
  });

  test.each([
    [SUNDAY, '10:00'],
    [MONDAY, '10:10'],
    ['2027-01-14', '10:00'],
  ])('%s %s, which is no slot, is refused', async (date, time) => {
    expect(await getFieldErrors(bookSlot(date, time))).toHaveProperty(
      'startAt'
    );
  });

  test('stops at five upcoming appointments', async () => {
    const calls = repeatCall(6, (index) => bookSlot(MONDAY, `1${index}:00`));
    expect(await countOutcomes(calls)).toEqual({ ok: 5, limit_reached: 1 });
  });
});

describe('changing', () => {
  const CANCELLATION = { status: 'cancelled' };
  const RESCHEDULING = { startAt: `${MONDAY}T10:30:00+08:00` };

  test.each([
    ['cancelling', CANCELLATION, ['10:00', '10:30']],
    ['rescheduling', RESCHEDULING, ['10:00']],
  ])(
    '%s, even twice, frees the slot',
    async (_title, change, expectedTimes) => {
      await openOnMondays('10:00', '11:00');
      const appointment = await bookSlot(MONDAY, '10:00');
      await changeAppointment(appointment, change);
      await changeAppointment(appointment, change);
      expect(await listFreeTimes(MONDAY)).toEqual(expectedTimes);
    }
  );

  test.each([
    ['09:00:00', 'ok', CANCELLATION],
    ['09:00:01', 'too_late', CANCELLATION],
    ['09:00:01', 'too_late', RESCHEDULING],
  ])(
    'an 11:00 appointment at %s is %s for %o',
    async (time, expected, change) => {
      const appointment = await bookSlot(TODAY, '11:00');
      backend.setClock(TODAY, time);
      expect(await getOutcome(changeAppointment(appointment, change))).toBe(
        expected
      );
    }
  );

  test('to a taken slot keeps the old one', async () => {
    const appointment = await bookSlot(MONDAY, '10:00');
    await bookSlot(MONDAY, '10:30', await signInBorrower(backend));
    expect(await getOutcome(changeAppointment(appointment, RESCHEDULING))).toBe(
      'slot_taken'
    );
    expect(
      (await borrower.call(borrowerRoutes.listAppointments)).items
    ).toEqual([appointment]);
  });
});

describe('the back office', () => {
  function setOutcome(params, status) {
    return backend.backOffice.call(backOfficeRoutes.setAppointmentOutcome, {
      params,
      body: { status },
    });
  }

  test("lists a day's appointments with the borrower's contact", async () => {
    await borrower.call(borrowerRoutes.saveProfile, { body: PROFILE });
    await bookSlot(TODAY, '15:00');
    const { id } = await bookSlot(MONDAY, '10:00');
    const { items } = await backend.backOffice.call(
      backOfficeRoutes.listAppointments,
      { query: { date: MONDAY } }
    );
    expect(items).toMatchObject([
      { id, fullName: PROFILE.fullName, phone: PROFILE.phone },
    ]);
  });

  test('sets an outcome that the borrower sees', async () => {
    await setOutcome(await bookSlot(TODAY, '10:00'), 'no_show');
    expect(
      (await borrower.call(borrowerRoutes.listAppointments)).items
    ).toMatchObject([{ status: 'no_show' }]);
  });

  test('cannot complete a cancelled appointment', async () => {
    const appointment = await setOutcome(
      await bookSlot(TODAY, '10:00'),
      'cancelled'
    );
    expect(await getOutcome(setOutcome(appointment, 'completed'))).toBe(
      'invalid_state'
    );
  });
});
