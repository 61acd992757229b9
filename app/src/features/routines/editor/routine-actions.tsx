import {
  buildDeleteEdits,
  buildRestoreEdits,
  type SavedRoutine,
} from '@steady/domain/routines/saved-routine';
import { router } from 'expo-router';
import Copy from '@lucide/icons/icons/copy';
import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import Printer from '@lucide/icons/icons/printer';
import Trash from '@lucide/icons/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { Section } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { useShowMessage } from '../../../ui/messages';
import { navigateBack } from '../../../ui/navigation';

interface RoutineActionsProps {
  saved: SavedRoutine;
  clearDraft: () => Promise<void>;
}

export function RoutineActions({ saved, clearDraft }: RoutineActionsProps) {
  const { t } = useTranslation();
  const { basePath, kind, writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const { id, name, days, active } = saved.routine;

  async function togglePause(): Promise<void> {
    await writeEdits([{ entity: 'routine', id, data: { ...saved.routine, active: !active } }]);
    showMessage({ text: t(`routines.actions.${active ? 'paused' : 'resumed'}`, { name }) });
    navigateBack();
  }

  async function deleteRoutine(): Promise<void> {
    await writeEdits(buildDeleteEdits(saved));
    await clearDraft();
    showMessage({
      text: t('routines.actions.deleted', { name }),
      onUndo: () => writeEdits(buildRestoreEdits(saved)),
    });
    navigateBack();
  }

  return (
    <Section title={t('routines.actions.title')}>
      <List>
        {days.length > 0 && (
          <ListRow
            icon={active ? Pause : Play}
            title={t(`routines.actions.${active ? 'pause' : 'resume'}`)}
            detail={t(`routines.actions.${active ? 'pause' : 'resume'}Hint`)}
            onPress={togglePause}
          />
        )}
        <ListRow
          icon={Copy}
          title={t('routines.actions.duplicate')}
          detail={t('routines.actions.duplicateHint')}
          onPress={() => router.replace(`${basePath}/routines/new?copyOf=${id}`)}
        />
        {kind !== 'linked' && (
          <ListRow
            icon={Printer}
            title={t('routines.actions.print')}
            detail={t('routines.actions.printHint')}
            onPress={() => router.push(`/print/picture-schedule?routineId=${id}`)}
          />
        )}
        <ListRow
          icon={Trash}
          title={t('routines.actions.delete')}
          detail={t('routines.actions.deleteHint')}
          onPress={deleteRoutine}
        />
      </List>
    </Section>
  );
}
