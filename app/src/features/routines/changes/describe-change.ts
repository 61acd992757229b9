import type { Revision } from '@steady/domain/entities/define-entity';
import type { EntityData } from '@steady/domain/entities/registry';
import { isSameValue } from '@steady/domain/routines/changed-fields';
import type { RoutineChange } from '@steady/domain/routines/routine-changes';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/formatter';
import { joinDetails } from '../../../i18n/join-details';
import { describeDays } from '../describe-routine';

/** One line for each difference in `change`, in the words of the editor's fields. */
export function describeChange(
  { routineRevision, stepRevisions }: Pick<RoutineChange, 'routineRevision' | 'stepRevisions'>,
  t: TFunction,
  formatter: Formatter,
): string[] {
  const formatTime = (time: string | null) =>
    time ? formatter.formatTime(time) : t('routines.anyTime');
  const formatStep = ({ title, time }: EntityData<'routineStep'>) =>
    joinDetails(title, time && formatTime(time));
  const compareText = (field: string, before: string, after: string) =>
    before === after ? [] : [t('routines.changes.valueChanged', { field, before, after })];
  const compareFlag = (field: string, before: boolean, after: boolean) =>
    before === after ? [] : [t(`routines.changes.${after ? 'turnedOn' : 'turnedOff'}`, { field })];

  function describeRoutineRevision({ before, after }: Revision<EntityData<'routine'>>): string[] {
    if (!after) return [t('routines.changes.deleted')];
    if (!before) return [t('routines.changes.created')];
    const pauseText = t(`routines.changes.${after.active ? 'resumed' : 'paused'}`);
    return [
      ...compareText(t('routines.editor.name'), before.name, after.name),
      ...compareText(
        t('routines.editor.days'),
        describeDays(before.days, t, formatter),
        describeDays(after.days, t, formatter),
      ),
      ...(before.active === after.active ? [] : [pauseText]),
      ...compareFlag(t('routines.editor.readAloud'), before.readAloud, after.readAloud),
      ...compareFlag(t('routines.editor.changeNotice'), before.changeNotice, after.changeNotice),
    ];
  }

  function describeStepRevision({ before, after }: Revision<EntityData<'routineStep'>>): string[] {
    if (!before) return after ? [t('routines.changes.stepAdded', { step: formatStep(after) })] : [];
    if (!after) return [t('routines.changes.stepRemoved', { step: formatStep(before) })];
    return [
      ...compareText(t('routines.editor.stepTitle'), before.title, after.title),
      ...compareText(t('routines.editor.time'), formatTime(before.time), formatTime(after.time)),
      ...compareText(
        t('routines.editor.duration'),
        `${before.durationMin}`,
        `${after.durationMin}`,
      ),
      ...(isSameValue(before.picture, after.picture) ? [] : [t('routines.changes.pictureChanged')]),
      ...compareFlag(t('routines.editor.reminder'), before.reminder, after.reminder),
      ...compareFlag(t('routines.essential'), before.essential, after.essential),
    ].map((text) => joinDetails(after.title, text));
  }

  const isReordered = stepRevisions.some(
    ({ before, after }) => before && after && before.order !== after.order,
  );
  return [
    ...(routineRevision ? describeRoutineRevision(routineRevision) : []),
    ...stepRevisions.flatMap(describeStepRevision),
    ...(isReordered ? [t('routines.changes.reordered')] : []),
  ];
}
