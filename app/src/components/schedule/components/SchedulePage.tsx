import { formatMoney, type ScheduleRow } from '@lunas/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment, IconButton, ListRow, SpacedRow, Text } from '../../ui';

const PAGE_SIZE = 24;

interface SchedulePageProps {
  rows: readonly ScheduleRow[];
}

/** The rows of a schedule, two years at a time. */
export const SchedulePage = memo(({ rows }: SchedulePageProps) => {
  const { t } = useTranslation();
  const [chosenPage, setChosenPage] = useState(0);
  const lastPage = Math.ceil(rows.length / PAGE_SIZE) - 1;
  const page = Math.min(chosenPage, lastPage);
  const pageRows = rows.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);

  return (
    <>
      {lastPage > 0 && (
        <CardSegment isFirst={false} isLast={false}>
          <SpacedRow>
            <IconButton
              icon={ChevronLeft}
              label={t('schedule.earlier')}
              isDisabled={page === 0}
              onPress={() => setChosenPage(page - 1)}
            />
            <Text variant="small" color="secondary">
              {t('schedule.page', {
                first: pageRows[0]?.seq,
                last: pageRows.at(-1)?.seq,
              })}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t('schedule.later')}
              isDisabled={page === lastPage}
              onPress={() => setChosenPage(page + 1)}
            />
          </SpacedRow>
        </CardSegment>
      )}
      {pageRows.map(
        (
          { seq, amount, principalPart, interestPart, closingBalance },
          index
        ) => (
          <CardSegment
            key={seq}
            isFirst={false}
            isLast={index === pageRows.length - 1}
          >
            <ListRow
              title={
                rows.length === 1
                  ? t('schedule.onlyInstalment')
                  : t('schedule.month', { seq })
              }
              subtitle={t('schedule.split', {
                principal: principalPart,
                interest: interestPart,
              })}
              trailing={
                <>
                  <Text isBold>{formatMoney(amount)}</Text>
                  <Text variant="caption" color="muted">
                    {t('schedule.balance', { amount: closingBalance })}
                  </Text>
                </>
              }
            />
          </CardSegment>
        )
      )}
    </>
  );
});
