import type { PaymentPreview } from '@lunas/core';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { joinSentences } from '../../../utils';
import { Notice, Stack } from '../../ui';
import { describeNextDue, describeSaving } from '../utils/describeEffect';
import { BreakdownRows } from './BreakdownRows';

interface PreviewDetailsProps {
  preview: PaymentPreview;
}

/** Where a payment would go, and what it would change. */
export function PreviewDetails({ preview }: PreviewDetailsProps): JSX.Element {
  const { t } = useTranslation();
  const { stateAfter, netSaving, earlyFee } = preview;
  return (
    <Stack gap="md">
      <BreakdownRows breakdown={preview.payment.breakdown} />
      <Notice
        tone={
          stateAfter.overdueTotal > 0 || netSaving < 0 ? 'warning' : 'success'
        }
        icon={netSaving > 0 ? TrendingDown : undefined}
        title={describeSaving(preview)}
        message={joinSentences(
          earlyFee > 0 && t('pay.effect.earlyFee', { amount: earlyFee }),
          describeNextDue(stateAfter) ?? t('pay.effect.settles')
        )}
      />
    </Stack>
  );
}
