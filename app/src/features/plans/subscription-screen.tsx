import { router } from 'expo-router';
import Users from '@lucide/icons/icons/users';
import { useTranslation } from 'react-i18next';
import type { BillingService } from '../../data/billing/billing-service';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectDay } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { useShowMessage } from '../../ui/messages';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { describeCaregiverUsage, describeFamilyUsage } from './describe-usage';
import { OfferingsView } from './offerings-view';
import { PlanCard } from './plan-card';
import { useEntitlement } from './use-entitlement';

function CurrentPlan() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { zone } = useSubjectDay();
  const { tier, isPaid, expiresAt, providedBy } = useEntitlement();
  return (
    <Panel tone="tint" gap={4} role="group" aria-label={t('plans.current.title')}>
      <Text variant="label">{t('plans.current.title')}</Text>
      <Text variant="heading">{t(`plans.tiers.${tier}`)}</Text>
      {!isPaid && <Text variant="secondary">{t('plans.current.free')}</Text>}
      {providedBy !== null && (
        <Text variant="secondary">{t('plans.current.providedBy', { name: providedBy })}</Text>
      )}
      {expiresAt !== null && (
        <Text variant="secondary">
          {t('plans.current.activeUntil', { date: formatDateTime(expiresAt, zone, 'medium') })}
        </Text>
      )}
    </Panel>
  );
}

function SeatsRow() {
  const { t } = useTranslation();
  const ownerId = useWorkspace().personId;
  const usage = getReadValue(useRemoteQuery('getSeatUsage', { ownerId }));
  const detail = usage?.family
    ? describeFamilyUsage(usage.family, t)
    : usage && describeCaregiverUsage(usage, t);
  return (
    <ListRow
      icon={Users}
      title={t('plans.seats.title')}
      detail={detail}
      onPress={() => router.push('/settings/seats')}
    />
  );
}

function RestoreButton({ billing }: { billing: BillingService }) {
  const { t } = useTranslation();
  const { signals } = useWorkspace();
  const showMessage = useShowMessage();

  async function restorePurchases(): Promise<void> {
    const { tier, providedBy } = await billing.restorePurchases();
    signals.emit({ topic: 'account' });
    const hasOwnPlan = tier !== 'free' && providedBy === null;
    const name = t(`plans.tiers.${tier}`);
    showMessage({
      text: hasOwnPlan ? t('plans.restore.found', { name }) : t('plans.restore.none'),
    });
  }

  return <Button label={t('plans.restore.action')} onPress={restorePurchases} />;
}

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const { language } = useViewer().preferences;
  return (
    <Screen title={t('plans.title')}>
      <CurrentPlan />
      <List>
        <SeatsRow />
      </List>
      <OfferingsView>
        {(offerings, billing) => (
          <>
            <Notice title={billing.paymentNotice[language]} />
            {offerings
              .filter((offering) => offering.kind === 'plan')
              .map((offering) => (
                <PlanCard key={offering.id} billing={billing} offering={offering} />
              ))}
            <RestoreButton billing={billing} />
          </>
        )}
      </OfferingsView>
      <Panel gap={4}>
        <Text variant="strong">{t('plans.alwaysFree.title')}</Text>
        <Text variant="secondary">{t('plans.alwaysFree.text')}</Text>
      </Panel>
    </Screen>
  );
}
