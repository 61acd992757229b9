import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { EmptyState } from '../../../ui/empty-state';
import { ReadView } from '../../../ui/read-view';
import { ListScreen } from '../../../ui/screen';
import { Picture } from '../../pictures/picture';
import { ChangePanel } from './change-panel';
import { CHANGE_HISTORY_DAYS, useRoutineChanges } from './use-routine-changes';

export function ChangesScreen() {
  const { t } = useTranslation();
  const read = useRoutineChanges();
  return (
    <ListScreen
      title={t('routines.changes.title')}
      list={{
        data: getReadValue(read)?.changes,
        renderItem: ({ item }) => <ChangePanel change={item} />,
      }}
    >
      <ReadView read={read}>
        {({ changes }) =>
          changes.length === 0 && (
            <EmptyState
              picture={<Picture picture="clipboard" size={64} />}
              title={t('routines.changes.emptyTitle')}
              text={t('routines.changes.emptyText', { count: CHANGE_HISTORY_DAYS })}
            />
          )
        }
      </ReadView>
    </ListScreen>
  );
}
