import { QUIET_CARD_ID, type Card } from '@steady/domain/cards/starter-cards';
import { router } from 'expo-router';
import IdCard from '@lucide/icons/icons/id-card';
import KeyboardIcon from '@lucide/icons/icons/keyboard';
import Pencil from '@lucide/icons/icons/pencil';
import User from '@lucide/icons/icons/user';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { useInputBoxStyle } from '../../ui/fields/field';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/read-view';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CardGridScreen } from './card-grid-screen';
import { CardOverlay, type CardOverlayHandle } from './card-overlay';
import { GroupSelector } from './group-selector';
import { useCardLibrary } from './use-card-library';
import { useSelectedGroup } from './use-selected-group';
import { useSpeaksOnTap } from './use-speaks-on-tap';

function TypeButton() {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('cards.type.open')}
      onPress={() => router.navigate('/cards/type')}
      style={[useInputBoxStyle(undefined), { flexDirection: 'row', alignItems: 'center', gap: 12 }]}
    >
      <Icon glyph={KeyboardIcon} color="mutedForeground" />
      <Text color="mutedForeground">{t('cards.type.open')}</Text>
    </Touchable>
  );
}

export function CardsScreen() {
  const { t } = useTranslation();
  const { isSimpleMode } = useViewer();
  const { library, read } = useCardLibrary();
  const { group, followLink } = useSelectedGroup(library);
  const autoPlay = useSpeaksOnTap(library);
  const overlay = useRef<CardOverlayHandle>(null);

  const editActions = [
    { icon: User, label: t('cards.profile'), onPress: () => router.navigate('/profile') },
    {
      icon: Pencil,
      label: t('common.edit'),
      spokenLabel: t('cards.edit.title'),
      onPress: () => router.navigate('/cards/edit'),
    },
  ];

  function handlePressCard(card: Card): void {
    if (card.linkedGroupId) followLink(card.linkedGroupId);
    else if (card.id === QUIET_CARD_ID) router.navigate('/cards/quiet');
    else overlay.current?.showCard({ ...card, autoPlay });
  }

  return (
    <>
      <CardGridScreen
        kind="tab"
        title={t('shell.tabs.cards')}
        groupId={group.id}
        // Starter cards shown while loading could move during a tap.
        cards={read.status === 'loading' ? [] : group.cards.filter(({ isHidden }) => !isHidden)}
        onPressCard={handlePressCard}
        actions={[
          { icon: IdCard, label: t('cards.aboutMe'), onPress: () => router.navigate('/about-me') },
          ...(isSimpleMode ? [] : editActions),
        ]}
      >
        <TypeButton />
        <GroupSelector library={library} />
        {read.status === 'loading' && <Loading />}
        {read.status === 'failed' && (
          <Notice title={t('cards.loadFailed.title')} text={t('cards.loadFailed.text')}>
            <Button size="small" label={t('common.retry')} onPress={read.retry} />
          </Notice>
        )}
        {group.cards.every(({ isHidden }) => isHidden) && (
          <Notice tone="surface" title={t('cards.emptyGroup')}>
            {!isSimpleMode && (
              <Button
                size="small"
                label={t('cards.edit.add')}
                onPress={() => router.navigate('/cards/new')}
              />
            )}
          </Notice>
        )}
      </CardGridScreen>
      <CardOverlay ref={overlay} />
    </>
  );
}
