import { buildSimpleDay, loadOnDemandRoutines } from '@steady/domain/family/simple-day';
import type { PlannedStep } from '@steady/domain/routines/planned-step';
import type { TodayItem } from '@steady/domain/routines/today';
import { router } from 'expo-router';
import Play from '@lucide/icons/icons/play';
import { useTranslation } from 'react-i18next';
import { getReadValue, mapRead } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useSubjectTime } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useSyncStatus } from '../../data/sync/use-sync-state';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Panel, Row, Section, TwoColumns } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { PictureTile, TILE_PICTURE_SIZE, TileGrid } from '../family/picture-tile';
import { useProfileIds } from '../family/use-person';
import { Picture } from '../pictures/picture';
import { getFollowPath } from '../routines/follow-path';
import { StepPicture } from '../routines/step-picture';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { SyncNotice } from '../sync/sync-row';
import { UpcomingStepNotice } from '../today/upcoming-step-notice';
import { useStepTimeText } from '../today/use-step-time-text';
import { useToday } from '../today/use-today';
import { ItemTile } from './item-tile';

function CurrentStep({ plannedStep, now }: { plannedStep: PlannedStep; now: number }) {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const timeText = useStepTimeText(plannedStep, now);
  const { step, stepIndex, routine, dueAt } = plannedStep;
  const heading = t((dueAt ?? 0) > now ? 'today.next' : 'today.now');
  return (
    <Panel tone="tint">
      <Column gap={8} style={{ alignItems: 'center' }}>
        <Text variant="label">{joinDetails(heading, timeText)}</Text>
        <StepPicture
          picture={step.picture}
          stepIndex={routine && stepIndex}
          size={isWide ? 240 : 140}
        />
        <Text centered variant="title" headingLevel={2} maxScale={1.6}>
          {step.title}
        </Text>
      </Column>
      <Row wrap>
        <Button
          grow={1}
          size="large"
          variant="primary"
          icon={Play}
          label={t('routines.start')}
          onPress={() => router.push(getFollowPath(plannedStep))}
        />
        <ReadAloudButton grow={1} size="large" text={`${heading}: ${step.title}`} />
      </Row>
    </Panel>
  );
}

function ItemSection({ title, items }: { title: string; items: TodayItem[] }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <TileGrid>
        {items.map((item) => (
          <ItemTile key={item.id} item={item} />
        ))}
      </TileGrid>
    </Section>
  );
}

function OnDemandSection() {
  const { t } = useTranslation();
  const routines = getReadValue(useRecordQuery(['onDemandRoutines'], loadOnDemandRoutines)) ?? [];
  if (routines.length === 0) return null;
  return (
    <Section title={t('routines.anyTime')}>
      <TileGrid>
        {routines.map(({ id, name, picture }) => (
          <PictureTile
            key={id}
            title={name}
            picture={<Picture picture={picture ?? 'clipboard'} size={TILE_PICTURE_SIZE} />}
            onPress={() => router.push(getFollowPath({ routineId: id }))}
          />
        ))}
      </TileGrid>
    </Section>
  );
}

function CheckInRow() {
  const { t } = useTranslation();
  if (useViewer().preferences.hiddenFeatures.includes('emotions')) return null;
  return (
    <List>
      <ListRow
        title={t('today.checkIn')}
        leading={<Picture picture="slightly-smiling-face" size={56} />}
        onPress={() => router.push('/emotions/check-in')}
      />
    </List>
  );
}

/** Today for someone who does not read. Nothing on it changes the plan. */
export function SimpleTodayScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { now, today } = useSubjectTime();
  const { subject, preferences } = useViewer();
  const hasEnded = !useProfileIds().includes(subject.ownerId) && subject.kind === 'managed';
  // Being offline needs nobody to act. An expired session stops alerts until a guardian signs in.
  const hasSessionExpired = useSyncStatus() === 'sessionExpired';
  const read = mapRead(useToday(), ({ agenda, plan }) => ({
    ...buildSimpleDay(agenda, preferences.dayStructure, now),
    plan,
  }));

  return (
    <Screen kind="tab" width="full" title={t('shell.tabs.today')} subtitle={formatDate(today)}>
      {hasEnded && (
        <Notice title={t('family.profile.missingTitle')} text={t('family.profile.missingText')} />
      )}
      <ReadView read={read}>
        {({ currentStep, due, next, overdue, plan }) => (
          <TwoColumns
            first={
              <>
                {currentStep && <CurrentStep plannedStep={currentStep} now={now} />}
                {!currentStep && due.length === 0 && (
                  <EmptyState
                    picture={<Picture picture="couch-and-lamp" size={120} />}
                    title={t('family.simpleMode.freeTitle')}
                    text={t('family.simpleMode.freeText')}
                  />
                )}
                <UpcomingStepNotice plan={plan} now={now} />
                <ItemSection title={t('today.now')} items={due} />
                <CheckInRow />
              </>
            }
            second={
              <>
                <ItemSection title={t('today.later')} items={next} />
                <ItemSection title={t('today.overdue')} items={overdue} />
                <OnDemandSection />
              </>
            }
          />
        )}
      </ReadView>
      {hasSessionExpired && <SyncNotice />}
    </Screen>
  );
}
