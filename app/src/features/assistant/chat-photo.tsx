import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '../pictures/picture';

export function ChatPhoto({ imageId, size }: { imageId: string; size: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('assistant.photo.attached')}>
      <Picture picture={{ kind: 'image', imageId }} size={size} />
    </View>
  );
}
