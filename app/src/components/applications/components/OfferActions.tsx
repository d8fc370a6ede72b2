import type { Offer } from '@lunas/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMutation, useOfflineReason } from '../../../hooks';
import { queryKeys, useServices } from '../../../runtime';
import {
  Button,
  Columns,
  ConfirmSheet,
  ConfirmedButton,
  ErrorNotice,
  useSheet,
} from '../../ui';
import { estimateOffer } from '../utils/estimateOffer';

interface OfferActionsProps {
  applicationId: string;
  offer: Offer;
}

export function OfferActions({
  applicationId,
  offer,
}: OfferActionsProps): JSX.Element {
  const { t } = useTranslation();
  const { api } = useServices();
  const offlineReason = useOfflineReason();
  const acceptSheet = useSheet();
  // The offer that was on screen when Accept was pressed, even if a refetch replaces it.
  const [reviewedOffer, setReviewedOffer] = useState(offer);
  const acceptance = useListMutation(queryKeys.applications, () =>
    api.acceptOffer(applicationId, reviewedOffer.id)
  );
  const refusal = useListMutation(queryKeys.applications, () =>
    api.declineOffer(applicationId)
  );

  return (
    <>
      <ErrorNotice
        error={acceptance.error}
        messages={{ offer_changed: t('applications.offerChanged') }}
      />
      <Columns>
        <ConfirmedButton
          label={t('applications.decline.action')}
          variant="secondary"
          title={t('applications.decline.title')}
          message={t('applications.decline.message')}
          confirmLabel={t('applications.decline.confirm')}
          action={refusal}
        />
        <Button
          label={t('applications.accept.action')}
          variant="pay"
          onPress={() => {
            acceptance.reset();
            setReviewedOffer(offer);
            acceptSheet.open();
          }}
        />
      </Columns>
      <ConfirmSheet
        {...acceptSheet.props}
        title={t('applications.accept.title')}
        message={t('applications.accept.message', {
          amount: reviewedOffer.amount,
          total: estimateOffer(reviewedOffer).totalRepayable,
        })}
        confirmLabel={t('applications.accept.confirm')}
        confirmVariant="pay"
        disabledReason={offlineReason}
        action={acceptance}
        onConfirm={() =>
          acceptance.mutate(undefined, { onSettled: acceptSheet.close })
        }
      />
    </>
  );
}
