import { RATE_CAP, exceedsRateCap, type BasisPoints } from '@lunas/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';

interface RateCapNoticeProps {
  agreedRate: BasisPoints;
  subject: 'offer' | 'loan' | 'calculator';
}

export function RateCapNotice({
  agreedRate,
  subject,
}: RateCapNoticeProps): JSX.Element | null {
  const { t } = useTranslation();
  return exceedsRateCap(agreedRate) ? (
    <Notice
      icon={ShieldCheck}
      message={t(`schedule.rateCap.${subject}`, { agreedRate, cap: RATE_CAP })}
    />
  ) : null;
}
