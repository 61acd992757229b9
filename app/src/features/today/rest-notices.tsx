import { buildAdjustmentEdit, buildLowEnergyEdit } from '@steady/domain/routines/adjustments';
import { listAdjustableRuns, type DayPlan } from '@steady/domain/routines/day-plan';
import BatteryLow from '@lucide/icons/icons/battery-low';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list';

/** Says why steps are absent from Today, with the action that restores them. */
export function RestNotices({ plan, now }: { plan: DayPlan; now: number }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const lowEnergyNotice = {
    icon: BatteryLow,
    title: t('today.adjust.lowEnergy'),
    detail: t('today.adjust.lowEnergyHint'),
    undoEdit: buildLowEnergyEdit(plan.date, false),
  };
  const notices = [
    ...(plan.isLowEnergy ? [lowEnergyNotice] : []),
    ...listAdjustableRuns(plan, now)
      .filter(({ isResting }) => isResting)
      .map((run) => ({
        icon: CalendarOff,
        title: `${t('today.adjust.notToday')}: ${run.name}`,
        detail: t('today.adjust.restHint'),
        undoEdit: buildAdjustmentEdit(run, { isResting: false }),
      })),
  ];
  if (notices.length === 0) return null;

  return (
    <List>
      {notices.map(({ undoEdit, ...rowProps }) => (
        <ListRow
          key={undoEdit.id}
          {...rowProps}
          actions={
            <Button
              size="small"
              variant="plain"
              label={t('common.undo')}
              spokenLabel={`${t('common.undo')}: ${rowProps.title}`}
              onPress={() => writeEdits([undoEdit])}
            />
          }
        />
      ))}
    </List>
  );
}
