import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { useSubject } from '../../../data/subject/subject';
import { Button } from '../../../ui/button';
import { ChangePanel } from './change-panel';
import { useRoutineChanges } from './use-routine-changes';

/** The oldest change by someone else that the owner has neither kept nor undone. */
export function ChangeNotice() {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const changes = getReadValue(useRoutineChanges())?.unreviewedChanges ?? [];
  const change = changes.at(-1);
  if (!change) return null;

  const keepChange = () =>
    writeEdits([
      { entity: 'routineChangeReview', id: SINGLETON_ID, data: { reviewedUntil: change.at } },
    ]);
  return (
    <ChangePanel tone="notice" change={change}>
      <Button size="small" label={t('routines.changes.keep')} onPress={keepChange} />
      {changes.length > 1 && (
        <Button
          size="small"
          variant="plain"
          label={t('routines.changes.seeAll', { count: changes.length })}
          onPress={() => router.push('/routines/changes')}
        />
      )}
    </ChangePanel>
  );
}
