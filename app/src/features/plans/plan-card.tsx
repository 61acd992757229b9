import type { Offering } from '@steady/domain/plans/offerings';
import { FAMILY_SEAT_COUNT, PREMIUM_CAREGIVER_LIMIT } from '@steady/domain/plans/seats';
import { useTranslation } from 'react-i18next';
import type { BillingService } from '../../data/billing/billing-service';
import { CheckList } from '../../ui/check-list';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PurchaseButton } from './purchase-button';
import { useEntitlement } from './use-entitlement';
import { useOfferingText } from './use-offering-text';

interface PlanCardProps {
  billing: BillingService;
  offering: Extract<Offering, { kind: 'plan' }>;
}

export function PlanCard({ billing, offering }: PlanCardProps) {
  const { t } = useTranslation();
  const { name, price } = useOfferingText(offering);
  const { tier, providedBy } = useEntitlement();
  const ownTier = providedBy === null ? tier : 'free';
  const isRenewal = ownTier === offering.id;
  const benefits = {
    premium: [
      t('plans.benefits.messages'),
      t('plans.benefits.calls'),
      t('plans.benefits.caregivers', { count: PREMIUM_CAREGIVER_LIMIT }),
    ],
    family: [
      t('plans.benefits.familySeats', { count: FAMILY_SEAT_COUNT }),
      t('plans.benefits.familyMembers'),
      t('plans.benefits.familyPrivacy'),
    ],
  };

  return (
    <Panel gap={16}>
      <Column gap={0}>
        <Text variant="heading" headingLevel={2}>
          {name}
        </Text>
        <Text variant="secondary">{price}</Text>
      </Column>
      <CheckList items={benefits[offering.id]} />
      <PurchaseButton
        billing={billing}
        offering={offering}
        variant={tier === 'free' && offering.id === 'premium' ? 'primary' : 'secondary'}
        label={
          isRenewal
            ? t('plans.extend', { count: offering.durationDays })
            : t('plans.choose', { name })
        }
        warning={
          ownTier === 'free' || isRenewal ? undefined : t(`plans.purchase.replaces.${ownTier}`)
        }
      />
    </Panel>
  );
}
