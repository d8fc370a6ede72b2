import type { Application, Offer } from '@lunas/core';
import type { JSX } from 'react';
import { t } from '../../../locales/i18n';
import { describeTenure, joinDetails } from '../../../utils';
import { BigAmount, HeroCard, Pill, Text } from '../../ui';
import { describeStatus } from '../utils/describeStatus';
import { estimateOffer } from '../utils/estimateOffer';
import { getValidOffer } from '../utils/getValidOffer';

interface ApplicationSummaryProps {
  application: Application;
}

function describeRepayment(offer: Offer): string {
  const { levelPayment, rows } = estimateOffer(offer);
  return t('schedule.plan', {
    amount: levelPayment,
    count: rows.length,
    tenure: describeTenure(offer),
  });
}

export function ApplicationSummary({
  application,
}: ApplicationSummaryProps): JSX.Element {
  const { status, loanType } = application;
  const offer = getValidOffer(application);
  return (
    <HeroCard>
      <Pill {...describeStatus(status)} />
      <BigAmount amount={(offer ?? application).amount} />
      <Text color="secondary" isCentered>
        {offer
          ? describeRepayment(offer)
          : joinDetails(
              t(`common.loanName.${loanType}`),
              describeTenure(application)
            )}
      </Text>
    </HeroCard>
  );
}
