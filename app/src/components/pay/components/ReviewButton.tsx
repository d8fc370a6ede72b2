import type { LoanType } from '@lunas/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../../hooks';
import { Button, useSheet } from '../../ui';
import type { PaymentSubmission } from '../hooks/usePaymentSubmission';
import { ReviewSheet, type PaymentReview } from './ReviewSheet';

interface ReviewButtonProps {
  review: PaymentReview | undefined;
  loanType: LoanType;
  start: PaymentSubmission['start'];
}

export function ReviewButton({
  review,
  loanType,
  start,
}: ReviewButtonProps): JSX.Element {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason('pay');
  const sheet = useSheet();
  const [openedReview, setOpenedReview] = useState<PaymentReview>();
  const amountProblem = review ? undefined : t('pay.enterAmount');
  return (
    <>
      <Button
        label={
          review
            ? t('pay.reviewAmount', { amount: review.request.amount })
            : t('pay.review')
        }
        variant="pay"
        disabledReason={offlineReason ?? amountProblem}
        onPress={() => {
          start.reset();
          setOpenedReview(review);
          sheet.open();
        }}
      />
      {openedReview && (
        <ReviewSheet
          {...sheet.props}
          {...openedReview}
          loanType={loanType}
          start={start}
        />
      )}
    </>
  );
}
