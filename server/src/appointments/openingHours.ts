import type { OpeningHours } from '@lunas/core';
import type { Context } from '../context';
import { openingHours } from '../db/schema';

/** Applies until the back office sets its own. */
const DEFAULT_OPENING_HOURS: OpeningHours = {
  weekly: [
    ...[1, 2, 3, 4, 5].map((weekday) => ({
      weekday,
      opens: '10:00',
      closes: '18:00',
    })),
    { weekday: 6, opens: '10:00', closes: '14:00' },
  ],
  closedDates: [],
};

export async function loadOpeningHours({ db }: Context): Promise<OpeningHours> {
  const [row] = await db.select().from(openingHours);
  return row?.hours ?? DEFAULT_OPENING_HOURS;
}

/** Existing bookings stay, even outside the new hours. */
export async function saveOpeningHours(
  { db }: Context,
  hours: OpeningHours
): Promise<void> {
  await db
    .insert(openingHours)
    .values({ hours })
    .onConflictDoUpdate({ target: openingHours.singleton, set: { hours } });
}
