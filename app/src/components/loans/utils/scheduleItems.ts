import type { ExtraPrincipal, Instalment, LoanState } from '@lunas/core';

export type ScheduleItem =
  | { kind: 'earlier'; key: string; hiddenCount: number }
  | { kind: 'extra'; key: string; extra: ExtraPrincipal }
  | { kind: 'instalment'; key: string; instalment: Instalment };

/**
 * Lists the instalments with extra principal between them. Unless `showsAll`,
 * the list starts at the last paid instalment, behind one item for the rest.
 */
export function listScheduleItems(
  { instalments, nextInstalment }: LoanState,
  showsAll: boolean
): ScheduleItem[] {
  const hiddenCount =
    showsAll || !nextInstalment ? 0 : Math.max(0, nextInstalment.seq - 2);
  const items = instalments
    .slice(hiddenCount)
    .flatMap((instalment): ScheduleItem[] => [
      ...instalment.extras.map((extra): ScheduleItem => ({
        kind: 'extra',
        key: extra.paymentId,
        extra,
      })),
      { kind: 'instalment', key: String(instalment.seq), instalment },
    ]);
  return hiddenCount > 0
    ? [{ kind: 'earlier', key: 'earlier', hiddenCount }, ...items]
    : items;
}
