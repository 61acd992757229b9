import { circleEndpoints, type LinkedPerson } from '@steady/domain/api/circle';
import Pencil from '@lucide/icons/icons/pencil';
import Users from '@lucide/icons/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { Button, type ButtonProps } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useAppForm } from '../forms/use-app-form';

function NicknameSheet({ person, onClose }: { person: LinkedPerson; onClose: () => void }) {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const { id: ownerId, displayName: name, nickname } = person;
  const form = useAppForm({
    schema: circleEndpoints.setNickname.input,
    initialValues: { ownerId, nickname },
  });

  const saveNickname = () =>
    form.submitForm(async (input) => {
      await callApi('setNickname', input);
      signals.emit({ topic: 'account' });
      onClose();
    });

  return (
    <Sheet title={person.name} closeLabel={t('common.cancel')} onClose={onClose}>
      <TextField
        label={t('circle.nickname.field', { name })}
        hint={t('circle.nickname.hint')}
        autoCapitalize="words"
        {...form.bindField('nickname')}
      />
      <Button variant="primary" label={t('settings.saveName')} onPress={saveNickname} />
    </Sheet>
  );
}

export function NicknameButton({
  person,
  ...buttonProps
}: { person: LinkedPerson } & Pick<ButtonProps, 'size' | 'variant'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        icon={Pencil}
        label={t('circle.nickname.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NicknameSheet person={person} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function DuplicateNameNotice({ person }: { person: LinkedPerson }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={Users}
      title={t('circle.nickname.duplicateTitle', { name: person.nickname || person.displayName })}
      text={t('circle.nickname.duplicateText')}
    >
      <NicknameButton size="small" person={person} />
    </Notice>
  );
}
