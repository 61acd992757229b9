import type { Offering } from '@steady/domain/plans/offerings';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { BillingService } from '../../data/billing/billing-service';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { OfferingsView } from './offerings-view';
import { PurchaseButton } from './purchase-button';
import { useEntitlement } from './use-entitlement';
import { useOfferingText } from './use-offering-text';

interface AddOnRowProps {
  billing: BillingService;
  offering: Extract<Offering, { kind: 'addOn' }>;
}

function AddOnRow({ billing, offering }: AddOnRowProps) {
  const { t } = useTranslation();
  const { name, price } = useOfferingText(offering);
  const label = t('plans.addSeats', { count: offering.seatCount });
  return (
    <ListRow
      title={name}
      detail={price}
      actions={<PurchaseButton size="small" billing={billing} offering={offering} label={label} />}
    />
  );
}

export function SeatAddOns() {
  const { t } = useTranslation();
  const { isPaid, providedBy } = useEntitlement();

  if (!isPaid || providedBy !== null) {
    return (
      <Panel>
        <Text variant="strong">{t('plans.seats.needsPlan')}</Text>
        <Text variant="secondary">
          {providedBy === null
            ? t('plans.seats.needsPlanText')
            : t('plans.seats.askOwner', { name: providedBy })}
        </Text>
        <Button
          variant="primary"
          label={t('plans.seePlans')}
          onPress={() => router.dismissTo('/settings/subscription')}
        />
      </Panel>
    );
  }
  return (
    <OfferingsView>
      {(offerings, billing) => (
        <>
          <List>
            {offerings
              .filter((offering) => offering.kind === 'addOn')
              .map((offering) => (
                <AddOnRow key={offering.id} billing={billing} offering={offering} />
              ))}
          </List>
          <Text variant="secondary">{t('plans.seats.addOnText')}</Text>
        </>
      )}
    </OfferingsView>
  );
}
