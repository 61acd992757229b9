import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow, ListSegment } from '../../../ui/list';
import { ListScreen } from '../../../ui/screen';
import { Picture } from '../../pictures/picture';
import { LibraryGate } from '../library-gate';
import { GroupEditor } from './group-editor';

export function GroupsScreen() {
  const { t } = useTranslation();
  const [editorTarget, setEditorTarget] = useState<{ groupId: string | null } | null>(null);
  return (
    <LibraryGate title={t('cards.groups.title')}>
      {({ groups: [, ...groups] }) => (
        <>
          <ListScreen
            isJoined
            title={t('cards.groups.title')}
            footer={
              <Button
                variant="primary"
                icon={Plus}
                label={t('cards.groups.add')}
                onPress={() => setEditorTarget({ groupId: null })}
              />
            }
            list={{
              data: groups,
              renderItem: ({ item: { id, name, cards }, index }) => (
                <ListSegment isFirst={index === 0} isLast={index === groups.length - 1}>
                  <ListRow
                    title={name}
                    detail={t('cards.cardCount', { count: cards.length })}
                    onPress={() => setEditorTarget({ groupId: id })}
                  />
                </ListSegment>
              ),
            }}
          >
            {groups.length === 0 && (
              <EmptyState
                picture={<Picture picture="books" size={64} />}
                title={t('cards.groups.emptyTitle')}
                text={t('cards.groups.emptyText')}
              />
            )}
          </ListScreen>
          {editorTarget && (
            <GroupEditor groups={groups} {...editorTarget} onClose={() => setEditorTarget(null)} />
          )}
        </>
      )}
    </LibraryGate>
  );
}
