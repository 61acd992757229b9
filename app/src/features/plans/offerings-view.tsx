import type { Offering } from '@steady/domain/plans/offerings';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingService } from '../../data/billing/billing-service';
import { toRead } from '../../data/queries/read';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';
import { useBilling } from './use-billing';

/** Renders `children` with what is on sale, or says that this build sells nothing. */
export function OfferingsView({
  children,
}: {
  children: (offerings: Offering[], billing: BillingService) => ReactNode;
}) {
  const { t } = useTranslation();
  const billing = useBilling();
  const query = useQuery({ queryKey: ['offerings'], queryFn: () => billing?.getOfferings() ?? [] });
  if (!billing) {
    return <Notice title={t('plans.unavailable.title')} text={t('plans.unavailable.text')} />;
  }
  return <ReadView read={toRead(query)}>{(offerings) => children(offerings, billing)}</ReadView>;
}
