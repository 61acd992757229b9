import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useSubject } from '../../data/subject/subject';
import { EmptyState } from '../../ui/empty-state';
import { Panel } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { ListScreen } from '../../ui/screen';
import { useLinkedPerson } from '../circle/linked-person-context';
import { getUpdateKey, UpdateRow } from './update-row';

const MAX_UPDATE_COUNT = 500;

export function UpdatesScreen() {
  const { t } = useTranslation();
  const { ownerId, viewAs } = useSubject();
  const name = useLinkedPerson()?.name;
  const read = useRemoteQuery('listUpdates', { ownerId, viewAs, limit: MAX_UPDATE_COUNT });
  return (
    <ListScreen
      title={t('alerts.updates.title')}
      subtitle={t('alerts.updates.period', { name })}
      list={{
        data: getReadValue(read)?.updates,
        keyExtractor: getUpdateKey,
        renderItem: ({ item }) => (
          <Panel style={{ paddingVertical: 0 }}>
            <UpdateRow update={item} />
          </Panel>
        ),
      }}
    >
      <ReadView read={read}>
        {({ updates }) =>
          updates.length === 0 && (
            <EmptyState title={t('alerts.updates.empty')} text={t('alerts.updates.emptyHint')} />
          )
        }
      </ReadView>
    </ListScreen>
  );
}
