import { buildCardDeletion, buildCardEdit, getNextOrder } from '@steady/domain/cards/card-edits';
import { findCard, getGroup, type CardLibrary } from '@steady/domain/cards/card-library';
import { QUIET_CARD_ID, type Card } from '@steady/domain/cards/starter-cards';
import { cardEntities } from '@steady/domain/entities/cards';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubject } from '../../../data/subject/subject';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { DeleteButton } from '../../../ui/delete-button';
import { TextField } from '../../../ui/fields/text-field';
import { ToggleField } from '../../../ui/fields/toggle-field';
import { useShowMessage } from '../../../ui/messages';
import { navigateBack } from '../../../ui/navigation';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { useTheme } from '../../../ui/theme/theme';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { PictureField } from '../../pictures/picture-field';
import { CardTile } from '../card-tile';
import { LibraryGate } from '../library-gate';
import { useSelectedGroup } from '../use-selected-group';
import { ColorField } from './color-field';
import { GroupField } from './group-field';

const cardFormSchema = cardEntities.card.schema.omit({ order: true, usesStarterText: true });
const NEW_CARD_VALUES = {
  spokenText: '',
  color: 'plain',
  picture: null,
  linkedGroupId: null,
  isHidden: false,
};

interface CardFormProps {
  library: CardLibrary;
  /** Undefined for a new card. */
  card: Card | undefined;
  initialText: string;
}

function CardForm({ library, card, initialText }: CardFormProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { system } = useDevice();
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const { group } = useSelectedGroup(library);
  const [, ...ownGroups] = library.groups;
  const form = useDraftForm(card ? `card.${card.id}` : `newCard.${initialText}`, {
    schema: cardFormSchema,
    initialValues: card ?? { ...NEW_CARD_VALUES, text: initialText, groupId: group.id },
  });
  const linkField = form.bindField('linkedGroupId');

  const saveCard = () =>
    form.submitForm(async (values) => {
      const keepsGroup = card?.groupId === values.groupId;
      const savedCard = {
        ...values,
        id: card?.id ?? system.createId(),
        order: keepsGroup ? card.order : getNextOrder(getGroup(library, values.groupId).cards),
        usesStarterText: card?.text === values.text && card.usesStarterText,
      };
      await writeEdits([buildCardEdit(savedCard)]);
      showMessage({ text: t('cards.editor.saved') });
      navigateBack();
    });

  async function deleteCard(deletedCard: Card): Promise<void> {
    await writeEdits(buildCardDeletion(deletedCard));
    await form.clearDraft();
    showMessage({
      text: t('cards.editor.deleted'),
      onUndo: () => writeEdits([buildCardEdit(deletedCard)]),
    });
    navigateBack();
  }

  return (
    <Screen
      title={t(card ? 'cards.editor.editTitle' : 'cards.editor.newTitle')}
      footer={<Button variant="primary" label={t('cards.editor.save')} onPress={saveCard} />}
    >
      <DraftNotice form={form} />
      <View aria-hidden style={{ alignSelf: 'center', width: 180 * textScale, maxWidth: '100%' }}>
        <CardTile card={{ ...form.values, text: form.values.text || t('cards.editor.newTitle') }} />
      </View>
      {card?.id === QUIET_CARD_ID && (
        <Notice tone="calmTint" title={t('cards.editor.startsQuietMode')}>
          <Button
            size="small"
            label={t('cards.editor.editExplanation')}
            onPress={() => router.navigate('/cards/options')}
          />
        </Notice>
      )}
      <TextField label={t('cards.editor.text')} {...form.bindField('text')} />
      <PictureField label={t('cards.editor.picture')} {...form.bindField('picture')} />
      <ColorField label={t('cards.editor.color')} {...form.bindField('color')} />
      <TextField
        label={t('cards.editor.spokenText')}
        hint={t('cards.editor.spokenTextHint')}
        {...form.bindField('spokenText')}
      />
      {ownGroups.length > 0 && (
        <>
          <GroupField
            label={t('cards.editor.group')}
            groups={library.groups}
            {...form.bindField('groupId')}
          />
          <ToggleField
            label={t('cards.opensGroup')}
            hint={t('cards.editor.opensGroupHint')}
            value={linkField.value !== null}
            onChange={(isLink) => linkField.onChange(isLink ? (ownGroups[0]?.id ?? null) : null)}
          />
          {linkField.value !== null && (
            <GroupField label={t('cards.editor.linkedGroup')} groups={ownGroups} {...linkField} />
          )}
        </>
      )}
      {card && (
        <>
          <ToggleField
            label={t('cards.editor.hide')}
            hint={t('cards.editor.hideHint')}
            {...form.bindField('isHidden')}
          />
          <DeleteButton label={t('cards.editor.delete')} onPress={() => deleteCard(card)} />
        </>
      )}
    </Screen>
  );
}

function CardEditor({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { cardId, text = '' } = useLocalSearchParams<{ cardId?: string; text?: string }>();
  const currentCard = cardId ? findCard(library, cardId) : undefined;
  // The form stays if another device deletes the card, so nothing typed is lost.
  const [initialCard] = useState(currentCard);
  const card = currentCard ?? initialCard;

  if (cardId && !card) {
    return (
      <Screen title={t('cards.editor.editTitle')}>
        <Notice title={t('errors.notFound')} />
      </Screen>
    );
  }
  return <CardForm library={library} card={card} initialText={text} />;
}

export function CardEditorScreen() {
  const { t } = useTranslation();
  return (
    <LibraryGate title={t('cards.edit.title')}>
      {(library) => <CardEditor library={library} />}
    </LibraryGate>
  );
}
