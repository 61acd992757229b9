import { fillStepTimes, SCHEDULE_KINDS } from '@steady/domain/routines/routine-draft';
import { buildSaveEdits } from '@steady/domain/routines/save-routine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useDevice } from '../../../device/device-context';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { ChoiceField, MultiChoiceField } from '../../../ui/fields/choice-field';
import { TextField } from '../../../ui/fields/text-field';
import { ToggleField } from '../../../ui/fields/toggle-field';
import { Section } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { useShowMessage } from '../../../ui/messages';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { DraftNotice } from '../../forms/draft-notice';
import { RoutineActions } from './routine-actions';
import { StepList } from './step-list';
import { useRoutineForm, type RoutineForm, type RoutineSource } from './use-routine-form';

function ScheduleFields({ form }: { form: RoutineForm }) {
  const { t } = useTranslation();
  const { orderedWeekdays, formatWeekday } = useFormatter();
  const { scheduleKind, steps } = form.values;

  function changeScheduleKind(kind: typeof scheduleKind): void {
    form.bindField('scheduleKind').onChange(kind);
    if (kind === 'timed') form.bindField('steps').onChange(fillStepTimes(steps));
  }

  return (
    <>
      <ChoiceField
        label={t('routines.editor.scheduleKind')}
        hint={t(`routines.editor.scheduleHints.${scheduleKind}`)}
        options={SCHEDULE_KINDS.map((value) => ({
          value,
          label: t(`routines.editor.scheduleKinds.${value}`),
        }))}
        {...form.bindField('scheduleKind')}
        onChange={changeScheduleKind}
      />
      {scheduleKind !== 'onDemand' && (
        <MultiChoiceField
          label={t('routines.editor.days')}
          options={orderedWeekdays.map((value) => ({
            value,
            label: formatWeekday(value, 'shortWeekday'),
            spokenLabel: formatWeekday(value),
          }))}
          {...form.bindField('days')}
        />
      )}
    </>
  );
}

export function RoutineEditor(source: RoutineSource) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { system } = useDevice();
  const showMessage = useShowMessage();
  const linkedPerson = useLinkedPerson();
  const form = useRoutineForm(source);
  // Constant while the editor is mounted, so a retry after a timeout cannot create a second routine.
  const [routineId] = useState(() => source.routineId ?? system.createId());
  const { saved } = source;

  const saveRoutine = () =>
    form.submitForm(async ({ baseline, ...draft }) => {
      await writeEdits(buildSaveEdits({ routineId, draft, baseline, current: saved }));
      showMessage({ text: t('routines.editor.saved', { name: draft.name }) });
      navigateBack();
    });

  return (
    <Screen
      title={t(source.routineId ? 'routines.editor.editTitle' : 'routines.editor.newTitle')}
      subtitle={linkedPerson?.name}
      footer={<Button variant="primary" label={t('routines.editor.save')} onPress={saveRoutine} />}
    >
      <DraftNotice form={form} />
      <TextField label={t('routines.editor.name')} {...form.bindField('name')} />
      <ScheduleFields form={form} />
      <StepList form={form} />
      {saved && <Text variant="secondary">{t('routines.editor.pastIsKept')}</Text>}
      <Section title={t('routines.editor.stepByStep')}>
        <List>
          <ToggleField
            label={t('routines.editor.readAloud')}
            hint={t('routines.editor.readAloudHint')}
            {...form.bindField('readAloud')}
          />
          <ToggleField
            label={t('routines.editor.changeNotice')}
            hint={t('routines.editor.changeNoticeHint')}
            {...form.bindField('changeNotice')}
          />
        </List>
      </Section>
      {saved && <RoutineActions saved={saved} clearDraft={form.clearDraft} />}
    </Screen>
  );
}
