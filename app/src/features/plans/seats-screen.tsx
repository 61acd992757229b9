import type { SeatUsage } from '@steady/domain/api/plans';
import { useTranslation } from 'react-i18next';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { Panel, Section } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { describeCaregiverUsage } from './describe-usage';
import { FamilySeats } from './family-seats';
import { SeatAddOns } from './seat-add-ons';

function CaregiverUsage({ usage }: { usage: SeatUsage }) {
  const { t } = useTranslation();
  const { caregiverCount, caregiverLimit } = usage;
  return (
    <Panel tone="tint" gap={4}>
      <Text variant="heading">{describeCaregiverUsage(usage, t)}</Text>
      <Text variant="secondary">
        {caregiverCount > caregiverLimit
          ? t('plans.seats.overLimitText', { limit: caregiverLimit })
          : t('plans.seats.caregiverText')}
      </Text>
    </Panel>
  );
}

export function SeatsScreen() {
  const { t } = useTranslation();
  const read = useRemoteQuery('getSeatUsage', { ownerId: useWorkspace().personId });
  return (
    <Screen title={t('plans.seats.title')}>
      <ReadView read={read}>
        {(usage) => (
          <>
            {usage.family ? (
              <FamilySeats family={usage.family} />
            ) : (
              <CaregiverUsage usage={usage} />
            )}
            <Section title={t('plans.seats.more')}>
              <SeatAddOns />
            </Section>
          </>
        )}
      </ReadView>
    </Screen>
  );
}
