import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useSubject } from '../../data/subject/subject';
import { EmptyState } from '../../ui/empty-state';
import { ReadView } from '../../ui/read-view';
import { ListScreen } from '../../ui/screen';
import { useLinkedPerson } from '../circle/linked-person-context';
import { DayGroupItem } from '../history/day-group-item';
import { Picture } from '../pictures/picture';
import { getUpdateKey, UpdateRow } from './update-row';

const MAX_UPDATE_COUNT = 500;

export function UpdatesScreen() {
  const { t } = useTranslation();
  const { ownerId, viewAs } = useSubject();
  const name = useLinkedPerson()?.name;
  const read = useRemoteQuery('listUpdates', { ownerId, viewAs, limit: MAX_UPDATE_COUNT });
  const updates = getReadValue(read)?.updates ?? [];
  return (
    <ListScreen
      isJoined
      title={t('alerts.updates.title')}
      subtitle={t('alerts.updates.period', { name })}
      list={{
        data: updates,
        keyExtractor: getUpdateKey,
        renderItem: ({ item, index }) => (
          <DayGroupItem items={updates} index={index}>
            <UpdateRow omitsDay update={item} />
          </DayGroupItem>
        ),
      }}
    >
      <ReadView read={read}>
        {() =>
          updates.length === 0 && (
            <EmptyState
              picture={<Picture picture="bell" size={64} />}
              title={t('alerts.updates.empty')}
              text={t('alerts.updates.emptyHint')}
            />
          )
        }
      </ReadView>
    </ListScreen>
  );
}
