import type { CardLibrary } from '@steady/domain/cards/card-library';
import { router } from 'expo-router';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../data/session/session-context';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { CardGridScreen } from '../card-grid-screen';
import { GroupSelector } from '../group-selector';
import { LibraryGate } from '../library-gate';
import { useSelectedGroup } from '../use-selected-group';

/** Each name is also its route. */
const TOOLS = ['reorder', 'groups', 'options'] as const;

function EditGrid({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  const { group } = useSelectedGroup(library);
  return (
    <CardGridScreen
      kind="page"
      title={t('cards.edit.title')}
      subtitle={t('cards.edit.instruction')}
      groupId={group.id}
      cards={group.cards}
      onPressCard={({ id }) => router.navigate(`/cards/edit/${id}`)}
      actions={[
        {
          variant: 'primary',
          icon: Plus,
          label: t('cards.edit.add'),
          onPress: () => router.navigate('/cards/new'),
        },
      ]}
    >
      {!account && <Notice title={t('cards.edit.guestTitle')} text={t('cards.edit.guestText')} />}
      <Row wrap>
        {TOOLS.map((name) => (
          <Button
            key={name}
            grow={1}
            size="small"
            label={t(`cards.${name}.title`)}
            onPress={() => router.navigate(`/cards/${name}`)}
          />
        ))}
      </Row>
      <GroupSelector library={library} />
      {group.cards.length === 0 && <Notice tone="surface" title={t('cards.emptyGroup')} />}
    </CardGridScreen>
  );
}

export function EditCardsScreen() {
  const { t } = useTranslation();
  return (
    <LibraryGate title={t('cards.edit.title')}>
      {(library) => <EditGrid library={library} />}
    </LibraryGate>
  );
}
