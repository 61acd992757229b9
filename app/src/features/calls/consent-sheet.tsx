import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useShowMessage } from '../../ui/messages';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface ConsentSheetProps {
  downloadModel: (() => Promise<void>) | null;
  onAgree: () => Promise<void>;
  onClose: () => void;
}

export function ConsentSheet({ downloadModel, onAgree, onClose }: ConsentSheetProps) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();

  async function requestDownload(): Promise<void> {
    await downloadModel?.();
    showMessage({ text: t('calls.consent.downloadRequested') });
    onClose();
  }

  return (
    <Sheet
      title={t('calls.consent.title')}
      closeLabel={t('calls.consent.refuse')}
      onClose={onClose}
    >
      <Text>{t('calls.consent.text')}</Text>
      <Button variant="primary" label={t('calls.consent.agree')} onPress={onAgree} />
      {downloadModel && <Button label={t('calls.consent.download')} onPress={requestDownload} />}
    </Sheet>
  );
}
