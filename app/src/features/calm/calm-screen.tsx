import { listHelpfulActivities } from '@steady/domain/calm/helpful-activities';
import { CALM_ACTIVITIES } from '@steady/domain/entities/support';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getReadValue } from '../../data/queries/read';
import { useRecords } from '../../data/queries/use-records';
import { useWorkspace } from '../../data/session/session-context';
import { Button } from '../../ui/button';
import { Panel, Section, TwoColumns } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextList } from '../../ui/text-list';
import { useTheme } from '../../ui/theme/theme';
import { useSupportDetails } from '../profile/use-support-details';
import { HiddenInSimpleMode } from '../simple-mode/hidden-in-simple-mode';
import { ActivityTile } from './activity-tile';

const RECENT_SESSIONS = { order: 'desc', limit: 100 } as const;

function Strategies() {
  const { t } = useTranslation();
  return (
    <Section title={t('calm.strategies')}>
      <ReadView read={useSupportDetails()}>
        {({ profile: { calmingStrategies } }) => (
          <Panel>
            {calmingStrategies.length > 0 ? (
              <TextList items={calmingStrategies} />
            ) : (
              <Text color="mutedForeground">{t('calm.noStrategies')}</Text>
            )}
            <HiddenInSimpleMode>
              <Button
                size="small"
                label={t(
                  calmingStrategies.length > 0 ? 'calm.editStrategies' : 'calm.addStrategies',
                )}
                onPress={() => router.push('/profile/strategies')}
                style={{ alignSelf: 'flex-start' }}
              />
            </HiddenInSimpleMode>
          </Panel>
        )}
      </ReadView>
    </Section>
  );
}

function HelpfulActivities() {
  const { t } = useTranslation();
  const sessions = getReadValue(useRecords('calmSession', RECENT_SESSIONS));
  const activities = listHelpfulActivities(sessions ?? []);
  if (activities.length === 0) return null;
  return (
    <Section title={t('calm.helpedBefore')}>
      <List>
        {activities.map(({ activity, helpedCount, ratedCount }) => (
          <ListRow
            key={activity}
            title={t(`calm.${activity}.title`)}
            detail={t('calm.helpedCount', { helpedCount, count: ratedCount })}
          />
        ))}
      </List>
    </Section>
  );
}

export function CalmScreen() {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  const { isWide } = useTheme();
  return (
    <Screen kind="tab" width="full" title={t('calm.title')}>
      <View style={{ gap: 12, flexDirection: isWide ? 'row' : 'column' }}>
        {CALM_ACTIVITIES.map((activity) => (
          <ActivityTile key={activity} activity={activity} />
        ))}
      </View>
      {account ? (
        <TwoColumns first={<Strategies />} second={<HelpfulActivities />} />
      ) : (
        <HelpfulActivities />
      )}
    </Screen>
  );
}
