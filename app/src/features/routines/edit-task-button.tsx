import { router } from 'expo-router';
import Pencil from '@lucide/icons/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { HiddenInSimpleMode } from '../simple-mode/hidden-in-simple-mode';

/** With `replacesScreen`, saving or deleting the task does not return to a screen that shows it. */
export function EditTaskButton({
  taskId,
  replacesScreen,
}: {
  taskId: string;
  replacesScreen?: boolean;
}) {
  const { t } = useTranslation();
  const path = `/tasks/${taskId}`;
  return (
    <HiddenInSimpleMode>
      <Button
        size="small"
        variant="plain"
        icon={Pencil}
        label={t('today.task.editTitle')}
        onPress={() => (replacesScreen ? router.replace(path) : router.push(path))}
      />
    </HiddenInSimpleMode>
  );
}
