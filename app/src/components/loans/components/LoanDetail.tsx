import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharePdf, type LoanWithState } from '../../../hooks';
import { RateCapNotice } from '../../schedule';
import {
  CardSegment,
  ErrorNotice,
  IconButton,
  ListScreen,
  SegmentedControl,
  useSheet,
} from '../../ui';
import { listScheduleItems } from '../utils/scheduleItems';
import { FeesAndTerms } from './FeesAndTerms';
import { InstalmentSheet } from './InstalmentSheet';
import { LoanChart } from './LoanChart';
import { LoanNotices } from './LoanNotices';
import { LoanPayButton } from './LoanPayButton';
import { LoanSummary } from './LoanSummary';
import { ScheduleItemRow } from './ScheduleItemRow';
import { SettlementQuote } from './SettlementQuote';

type LoanSection = 'schedule' | 'settle' | 'terms';

interface LoanDetailProps {
  loan: LoanWithState;
}

export function LoanDetail({ loan }: LoanDetailProps): JSX.Element {
  const { t } = useTranslation();
  const { state } = loan;
  const isOwed = state.status !== 'settled';
  const sections: LoanSection[] = isOwed
    ? ['schedule', 'settle', 'terms']
    : ['schedule', 'terms'];
  const [chosenSection, setChosenSection] = useState<LoanSection>('schedule');
  const section = sections.includes(chosenSection) ? chosenSection : 'schedule';

  const [showsEarlier, setShowsEarlier] = useState(false);
  const items =
    section === 'schedule' ? listScheduleItems(state, showsEarlier) : [];

  const instalmentSheet = useSheet();
  const [selectedSeq, setSelectedSeq] = useState<number>();
  const selectedInstalment = state.instalments.find(
    ({ seq }) => seq === selectedSeq
  );

  const statement = useSharePdf(
    t('loans.statementFile', { accountNumber: loan.accountNumber }),
    (api) => api.downloadStatement(loan.id)
  );

  function showInstalment(seq: number): void {
    setSelectedSeq(seq);
    instalmentSheet.open();
  }

  return (
    <>
      <ListScreen
        title={t(`common.loanName.${loan.loanType}`)}
        headerAction={
          <IconButton
            icon={FileDown}
            label={t('loans.statement')}
            isBusy={statement.isPending}
            onPress={statement.mutate}
          />
        }
        footer={
          (isOwed || statement.error) && (
            <>
              <ErrorNotice error={statement.error} />
              {isOwed && (
                <LoanPayButton
                  loan={loan}
                  isSettlement={section === 'settle'}
                />
              )}
            </>
          )
        }
        scrollResetKey={section}
        list={{
          data: items,
          keyExtractor: ({ key }) => key,
          getItemType: ({ kind }) => kind,
          renderItem: ({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === items.length - 1}
            >
              <ScheduleItemRow
                item={item}
                state={state}
                onShowEarlier={() => setShowsEarlier(true)}
                onSelectInstalment={showInstalment}
              />
            </CardSegment>
          ),
        }}
      >
        {section === 'schedule' && (
          <>
            <LoanSummary loan={loan} />
            <LoanNotices loan={loan} />
          </>
        )}
        <SegmentedControl
          label={t('loans.section.label')}
          options={sections}
          getOptionLabel={(option) => t(`loans.section.${option}`)}
          value={section}
          onChange={setChosenSection}
        />
        <RateCapNotice agreedRate={loan.agreedRate} subject="loan" />
        {section === 'schedule' && <LoanChart state={state} />}
        {section === 'settle' && <SettlementQuote loan={loan} />}
        {section === 'terms' && (
          <FeesAndTerms loan={loan} onShareStatement={statement.mutate} />
        )}
      </ListScreen>
      {selectedInstalment && (
        <InstalmentSheet
          {...instalmentSheet.props}
          loan={loan}
          instalment={selectedInstalment}
        />
      )}
    </>
  );
}
