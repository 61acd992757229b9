import { buildAdjustmentEdit, buildLowEnergyEdit } from '@steady/domain/routines/adjustments';
import { listAdjustableRuns, loadDayPlan, type DayPlan } from '@steady/domain/routines/day-plan';
import { useTranslation } from 'react-i18next';
import { useRecordQuery } from '../../../data/queries/use-records';
import { useSubject } from '../../../data/subject/subject';
import { useZones } from '../../../data/subject/subject-provider';
import { useSubjectTime } from '../../../data/subject/use-now';
import { joinDetails } from '../../../i18n/join-details';
import { ToggleField } from '../../../ui/fields/toggle-field';
import { Panel } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { ReadView } from '../../../ui/read-view';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { DelayButtons, useDelayRun } from './running-late';

function LowEnergyToggle({ plan: { date, steps, isLowEnergy } }: { plan: DayPlan }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const daySteps = steps.filter((step) => step.date === date);
  const restsEveryStep = daySteps.length > 0 && !daySteps.some(({ step }) => step.essential);
  return (
    <List>
      <ToggleField
        label={t('today.adjust.lowEnergy')}
        hint={t(restsEveryStep ? 'today.adjust.noEssentialHint' : 'today.adjust.lowEnergyHint')}
        value={isLowEnergy}
        onChange={(value) => writeEdits([buildLowEnergyEdit(date, value)])}
      />
    </List>
  );
}

/** Low-energy day and rest for `date`, and Running late if `date` is today. */
export function AdjustDaySheet({ date, onClose }: { date: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { now, today } = useSubjectTime();
  const zones = useZones();
  const delayRun = useDelayRun(onClose);
  const read = useRecordQuery(['dayPlan', date, zones], (reader) =>
    loadDayPlan(reader, zones, date),
  );
  const isToday = date === today;
  const listRuns = (plan: DayPlan) =>
    listAdjustableRuns(plan, now).filter((run) => isToday || run.date === date);

  return (
    <Sheet
      title={t(isToday ? 'today.adjust.title' : 'today.adjust.otherDayTitle')}
      onClose={onClose}
    >
      <Text variant="secondary">
        {t('today.adjust.scope')} {t('today.adjust.restHint')}
      </Text>
      <ReadView read={read}>
        {(plan) => (
          <>
            <LowEnergyToggle plan={plan} />
            {listRuns(plan).map((run) => (
              <Panel key={run.id} gap={8} role="group" aria-label={run.name}>
                <Text
                  variant="strong"
                  color="primary"
                  headingLevel={3}
                  style={{ marginBottom: -8 }}
                >
                  {joinDetails(run.name, run.date < date && t('common.yesterday'))}
                </Text>
                <ToggleField
                  label={t(isToday ? 'today.adjust.notToday' : 'today.adjust.notThisDay')}
                  value={run.isResting}
                  onChange={(isResting) => writeEdits([buildAdjustmentEdit(run, { isResting })])}
                />
                {isToday && !run.isResting && run.steps.some(({ dueAt }) => dueAt) && (
                  <>
                    <Text variant="label">{t('today.adjust.runningLate')}</Text>
                    <DelayButtons run={run} onDelay={delayRun} />
                  </>
                )}
              </Panel>
            ))}
          </>
        )}
      </ReadView>
    </Sheet>
  );
}
