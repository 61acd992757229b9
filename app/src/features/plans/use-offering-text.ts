import type { Offering } from '@steady/domain/plans/offerings';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';

export function useOfferingText(offering: Offering) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency: offering.currency });
  const price = format.format(offering.price);

  if (offering.kind === 'addOn') {
    const count = offering.seatCount;
    return {
      name: t('plans.seats.extraSeats', { count }),
      price,
      confirmation: t('plans.purchase.seatsDone', { count }),
    };
  }
  const name = t(`plans.tiers.${offering.id}`);
  return {
    name,
    price: t('plans.pricePerPeriod', { price, count: offering.durationDays }),
    confirmation: t('plans.purchase.planDone', { name }),
  };
}
