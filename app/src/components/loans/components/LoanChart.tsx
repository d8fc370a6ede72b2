import { formatMonthYear, type LoanState } from '@lunas/core';
import type { JSX } from 'react';
import { ScheduleChart } from '../../schedule';
import { Card } from '../../ui';
import { countInstalmentsWithStatus } from '../utils/selectors';

interface LoanChartProps {
  state: LoanState;
}

export function LoanChart({ state }: LoanChartProps): JSX.Element | null {
  const [first, ...later] = state.instalments;
  const last = later.at(-1);
  if (!first || !last) {
    return null;
  }
  return (
    <Card>
      <ScheduleChart
        rows={state.instalments}
        paidCount={countInstalmentsWithStatus(state, 'paid')}
        startLabel={formatMonthYear(first.dueDate)}
        endLabel={formatMonthYear(last.dueDate)}
      />
    </Card>
  );
}
