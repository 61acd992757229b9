import type { CaregiverLink } from '@steady/domain/api/circle';
import UserPlus from '@lucide/icons/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

export function RequestNotice({ link, onOpen }: { link: CaregiverLink; onOpen: () => void }) {
  const { t } = useTranslation();
  const { name, email } = link;
  return (
    <Notice tone="tint" icon={UserPlus} title={t('circle.request.title', { name })} text={email}>
      <Button
        variant="primary"
        grow={1}
        label={t('circle.request.open')}
        spokenLabel={`${t('circle.request.open')}: ${name}`}
        onPress={onOpen}
      />
    </Notice>
  );
}
