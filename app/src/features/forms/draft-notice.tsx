import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Says that the form shows an unsaved draft, so nobody takes it for the saved record. */
export function DraftNotice({
  form,
}: {
  form: { isRestored: boolean; discardDraft: () => Promise<void> };
}) {
  const { t } = useTranslation();
  if (!form.isRestored) return null;
  return (
    <Notice title={t('common.draftRestored')}>
      <Button size="small" label={t('common.discardDraft')} onPress={form.discardDraft} />
    </Notice>
  );
}
