import {
  buildCardEdit,
  buildGroupDeletion,
  buildGroupEdit,
  getNextOrder,
  reorderItems,
} from '@steady/domain/cards/card-edits';
import type { CardGroup } from '@steady/domain/cards/card-library';
import { cardEntities } from '@steady/domain/entities/cards';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { DeleteButton } from '../../../ui/delete-button';
import { TextField } from '../../../ui/fields/text-field';
import { Section } from '../../../ui/layout';
import { useShowMessage } from '../../../ui/messages';
import { Sheet } from '../../../ui/sheet';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { MoveButtons } from './move-buttons';

const groupFormSchema = cardEntities.cardGroup.schema.pick({ name: true });

interface GroupEditorProps {
  groups: CardGroup<string>[];
  /** Null for a new group. */
  groupId: string | null;
  onClose: () => void;
}

export function GroupEditor({ groups, groupId, onClose }: GroupEditorProps) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const index = groups.findIndex(({ id }) => id === groupId);
  const group = groups[index];
  const form = useDraftForm(`cardGroup.${groupId ?? 'new'}`, {
    schema: groupFormSchema,
    initialValues: { name: group?.name ?? '' },
  });

  const saveGroup = () =>
    form.submitForm(async ({ name }) => {
      const order = group?.order ?? getNextOrder(groups);
      await writeEdits([buildGroupEdit({ id: groupId ?? system.createId(), name, order })]);
      onClose();
    });

  async function deleteGroup(deletedGroup: CardGroup<string>): Promise<void> {
    await writeEdits(buildGroupDeletion(deletedGroup));
    onClose();
    showMessage({
      text: t('cards.groups.deleted'),
      onUndo: () =>
        writeEdits([buildGroupEdit(deletedGroup), ...deletedGroup.cards.map(buildCardEdit)]),
    });
  }

  return (
    <Sheet title={t(groupId ? 'cards.groups.edit' : 'cards.groups.add')} onClose={onClose}>
      <DraftNotice form={form} />
      <TextField autoFocus={!groupId} label={t('cards.groups.name')} {...form.bindField('name')} />
      {group && groups.length > 1 && (
        <Section title={t('cards.groups.position', { position: index + 1, total: groups.length })}>
          <MoveButtons
            itemName={group.name}
            index={index}
            itemCount={groups.length}
            onMove={(toIndex) =>
              writeEdits(reorderItems(groups, index, toIndex).map(buildGroupEdit))
            }
          />
        </Section>
      )}
      <Button variant="primary" label={t('cards.groups.save')} onPress={saveGroup} />
      {group && (
        <DeleteButton
          label={t('cards.groups.delete', { count: group.cards.length })}
          onPress={() => deleteGroup(group)}
        />
      )}
    </Sheet>
  );
}
