import { router } from 'expo-router';
import Heart from '@lucide/icons/icons/heart';
import Waves from '@lucide/icons/icons/waves-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useSubjectTime } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { TwoColumns } from '../../ui/layout';
import { MainButton } from '../../ui/main-button';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { HealthNotices } from '../health/health-notices';
import { ReminderNotice } from '../reminders/reminder-notice';
import { ChangeNotice } from '../routines/changes/change-notice';
import { SyncNotice } from '../sync/sync-row';
import { NextSections, PastSections } from './agenda-sections';
import { ContinueRows } from './continue-rows';
import { CurrentPanel } from './current-panel';
import { EmptyDay } from './empty-day';
import { PlanSection } from './plan-section';
import { RestNotices } from './rest-notices';
import { UpcomingStepNotice } from './upcoming-step-notice';
import { useToday } from './use-today';

function CalmButton() {
  const { t } = useTranslation();
  return (
    <MainButton
      variant="calm"
      icon={Waves}
      label={t('shell.tabs.calm')}
      accessibilityHint={t('today.calmHint')}
      onPress={() => router.navigate('/calm')}
      onLongPress={() => router.navigate('/crisis')}
    />
  );
}

export function TodayScreen({ kind = 'tab' }: { kind?: 'tab' | 'page' }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { now, today } = useSubjectTime();
  const { dayStructure, hiddenFeatures } = useViewer().preferences;
  const [isExpanded, setIsExpanded] = useState(false);
  const structure = isExpanded ? 'wholeDay' : dayStructure;
  const read = useToday();

  return (
    <Screen
      kind={kind}
      width="full"
      title={t('shell.tabs.today')}
      subtitle={formatDate(today)}
      mainAction={<CalmButton />}
    >
      <ReadView read={read}>
        {({ agenda, plan, hasRoutines }) => (
          <TwoColumns
            first={
              <>
                {agenda.current ? (
                  <CurrentPanel item={agenda.current} plan={plan} now={now} />
                ) : (
                  <EmptyDay agenda={agenda} hasRoutines={hasRoutines} />
                )}
                <UpcomingStepNotice plan={plan} now={now} />
                <ContinueRows />
                <ReminderNotice />
                <HealthNotices />
                <ChangeNotice />
                <NextSections agenda={agenda} structure={structure} now={now} />
                {dayStructure !== 'wholeDay' && (
                  <Button
                    size="small"
                    variant="plain"
                    label={t(isExpanded ? 'today.showLess' : 'today.showWholeDay')}
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                  />
                )}
              </>
            }
            second={
              <>
                <RestNotices plan={plan} now={now} />
                {!hiddenFeatures.includes('emotions') && (
                  <Button
                    icon={Heart}
                    label={t('today.checkIn')}
                    onPress={() => router.push('/emotions/check-in')}
                  />
                )}
                {structure === 'wholeDay' && <PastSections agenda={agenda} now={now} />}
                <PlanSection plan={plan} />
              </>
            }
          />
        )}
      </ReadView>
      {getReadValue(read) && <SyncNotice />}
    </Screen>
  );
}

/** Today with a Back button, for a caregiver, whose first tab is Circle. */
export function TodayPage() {
  return <TodayScreen kind="page" />;
}
