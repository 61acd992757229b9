import { loadSavedRoutines, type SavedRoutine } from '@steady/domain/routines/saved-routine';
import { computeDayOffsets } from '@steady/domain/routines/step-order';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { useRecordQuery } from '../../../data/queries/use-records';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { useFormatter } from '../../../i18n/use-formatter';
import { List, ListRow } from '../../../ui/list';
import { MissingRecordScreen } from '../../../ui/missing-record-screen';
import { Screen } from '../../../ui/screen';
import { describeRoutine, describeStep } from '../describe-routine';
import { StepPicture } from '../step-picture';
import { RoutineEditor } from './routine-editor';

function ReadOnlyRoutine({ saved }: { saved: SavedRoutine }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dayOffsets = computeDayOffsets(saved.steps.map(({ time }) => time));
  return (
    <Screen title={saved.routine.name} subtitle={describeRoutine(saved, t, formatter)}>
      <List>
        {saved.steps.map((step, index) => (
          <ListRow
            key={step.id}
            title={step.title}
            detail={describeStep({ ...step, dayOffset: dayOffsets[index] }, t, formatter)}
            leading={<StepPicture picture={step.picture} stepIndex={index} />}
          />
        ))}
      </List>
    </Screen>
  );
}

/** Serves `/routines/new` and `/routines/[routineId]`, for the viewer or a linked person. */
export function RoutineScreen() {
  const { t } = useTranslation();
  const { routineId, copyOf } = useLocalSearchParams<{ routineId?: string; copyOf?: string }>();
  const canEdit = useCanWrite('routine');
  const read = useRecordQuery(['savedRoutines'], loadSavedRoutines);
  const findRoutine = (id: string | undefined) =>
    getReadValue(read)?.find(({ routine }) => routine.id === id) ?? null;
  const saved = findRoutine(routineId);
  // If someone else deletes the routine meanwhile, the editor stays open and loses no typed text.
  const [hasExisted, setHasExisted] = useState(false);
  if (saved && !hasExisted) setHasExisted(true);

  if (read.status === 'ready' && canEdit && (!routineId || hasExisted)) {
    return <RoutineEditor routineId={routineId} saved={saved} copySource={findRoutine(copyOf)} />;
  }
  if (saved) return <ReadOnlyRoutine saved={saved} />;
  return (
    <MissingRecordScreen
      title={t('routines.title')}
      read={routineId || canEdit ? read : { status: 'notShared' }}
      emptyState={{ title: t('routines.goneTitle'), text: t('routines.goneText') }}
    />
  );
}
