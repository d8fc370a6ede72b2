import type { DaySlots, IsoDate, Timestamp } from '@lunas/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useToday } from '../../../hooks';
import { queryKeys, useServices } from '../../../runtime';

export interface SlotSelection {
  date: IsoDate;
  selectDate: (date: IsoDate) => void;
  slotsQuery: UseQueryResult<DaySlots>;
  freeTimes: Timestamp[];
  /** Undefined until a time that is still free has been chosen. */
  startAt: Timestamp | undefined;
  selectTime: (startAt: Timestamp) => void;
}

function useSlots(date: IsoDate): UseQueryResult<DaySlots> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.slots, date],
    queryFn: () => api.listSlots(date),
    staleTime: 0,
    gcTime: 0,
  });
}

function listFreeTimes(slots: DaySlots | undefined): Timestamp[] {
  return (slots?.items ?? [])
    .filter(({ available }) => available)
    .map(({ startAt }) => startAt);
}

/** Until a date is chosen, shows the first day that has a free slot. */
export function useSlotSelection(initialDate?: IsoDate): SlotSelection {
  const today = useToday();
  const [chosenDate, selectDate] = useState(initialDate);
  const [chosenTime, selectTime] = useState<Timestamp>();

  const todaySlots = useSlots(today).data;
  const firstFreeDate =
    listFreeTimes(todaySlots).length > 0
      ? today
      : todaySlots?.nextAvailableDate;
  const date = chosenDate ?? firstFreeDate ?? today;
  const slotsQuery = useSlots(date);
  const freeTimes = listFreeTimes(slotsQuery.data);

  return {
    date,
    selectDate,
    slotsQuery,
    freeTimes,
    startAt: freeTimes.find((time) => time === chosenTime),
    selectTime,
  };
}
