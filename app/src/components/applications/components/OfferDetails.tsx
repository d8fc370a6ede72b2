import {
  enforceRateCap,
  formatMoney,
  type Application,
  type Offer,
} from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../../theme';
import { describeTenure } from '../../../utils';
import {
  CostRows,
  ExpandableSchedule,
  PricingRows,
  RateCapNotice,
  WeeksNotice,
} from '../../schedule';
import { Card, Columns, Divider, Stat } from '../../ui';
import { estimateOffer } from '../utils/estimateOffer';
import { getValidOffer } from '../utils/getValidOffer';

interface OfferDetailsProps {
  application: Application;
  offer: Offer;
}

function describeAmountAndTenure(terms: Application | Offer): string {
  return `${formatMoney(terms.amount)}\n${describeTenure(terms)}`;
}

export function OfferDetails({
  application,
  offer,
}: OfferDetailsProps): JSX.Element {
  const { t } = useTranslation();
  const isValid = getValidOffer(application) !== null;
  const comparison = (
    <Columns minColumnWidth={sizes.minNarrowColumn}>
      <Stat
        label={t('applications.asked')}
        value={describeAmountAndTenure(application)}
      />
      <Stat
        label={
          isValid ? t('applications.offered') : t('applications.endedOffer')
        }
        value={describeAmountAndTenure(offer)}
      />
    </Columns>
  );
  if (!isValid) {
    return <Card>{comparison}</Card>;
  }

  const estimate = estimateOffer(offer);
  return (
    <>
      <RateCapNotice
        agreedRate={enforceRateCap(offer).agreedRate}
        subject="offer"
      />
      <Card>
        {comparison}
        <Divider />
        <PricingRows terms={offer} />
        <CostRows estimate={estimate} />
      </Card>
      <WeeksNotice terms={offer} />
      <ExpandableSchedule rows={estimate.rows} />
    </>
  );
}
