import type { PaymentPreview } from '@lunas/core';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Stack } from '../../ui';
import { describeNextDue, describeSaving } from '../utils/describeEffect';
import { BreakdownRows } from './BreakdownRows';

interface PreviewDetailsProps {
  preview: PaymentPreview;
}

/** Where a payment would go, and what it would change. */
export function PreviewDetails({ preview }: PreviewDetailsProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <BreakdownRows breakdown={preview.payment.breakdown} />
      <Notice
        tone={preview.stateAfter.overdueTotal > 0 ? 'warning' : 'success'}
        icon={preview.interestSaved > 0 ? TrendingDown : undefined}
        title={describeSaving(preview)}
        message={describeNextDue(preview.stateAfter) ?? t('pay.effect.settles')}
      />
    </Stack>
  );
}
