import { IMAGE_EDGES } from '@steady/domain/images/image-data';
import CameraIcon from '@lucide/icons/icons/camera';
import Images from '@lucide/icons/icons/images';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useViewer } from '../../data/subject/viewer';
import type { CameraState } from '../../device/camera/types';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { PhotoErrorNotice } from '../pictures/photo-buttons';
import type { usePhotoPicker } from '../pictures/use-photo-picker';

interface AttachSheetProps {
  picker: ReturnType<typeof usePhotoPicker>;
  onCapture: (imageId: string) => void;
  onClose: () => void;
}

function CameraCapture({ onCapture }: Pick<AttachSheetProps, 'onCapture'>) {
  const { t } = useTranslation();
  const { Camera, photos, links } = useDevice();
  const { images } = useWorkspace();
  const subject = useSubject();
  const { sound } = useViewer().preferences;
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [camera, setCamera] = useState<CameraState>({ status: 'starting' });

  async function capturePhoto(): Promise<void> {
    if (camera.status !== 'ready') return;
    const original = await camera.takePhoto({ hasSound: sound });
    const bounded = await photos.reencodeImage(original, IMAGE_EDGES.document);
    onCapture(await images.addImage(subject, bounded));
  }

  if (camera.status === 'denied' || camera.status === 'unavailable') {
    return (
      <Notice
        title={t(`assistant.photo.${camera.status}`)}
        text={t(`assistant.photo.${camera.status}Hint`)}
      >
        {camera.status === 'denied' && links.openSettings && (
          <Button size="small" label={t('pictures.openSettings')} onPress={links.openSettings} />
        )}
        <Button
          size="small"
          label={t('common.retry')}
          onPress={() => setCamera({ status: 'starting' })}
        />
      </Notice>
    );
  }
  return (
    <>
      <View
        style={{
          height: height * 0.45,
          overflow: 'hidden',
          borderRadius: RADIUS.control,
          backgroundColor: colors.divider,
        }}
      >
        <Suspense>
          <Camera onStateChange={setCamera} />
        </Suspense>
      </View>
      <Button
        variant="primary"
        icon={CameraIcon}
        label={t('pictures.takePhoto')}
        disabled={camera.status !== 'ready'}
        onPress={capturePhoto}
      />
    </>
  );
}

export function AttachSheet({ picker, onCapture, onClose }: AttachSheetProps) {
  const { t } = useTranslation();
  const [source, setSource] = useState<'camera' | 'library' | null>(null);

  function choosePhoto(): Promise<void> {
    setSource('library');
    return picker.pickPhoto('library');
  }

  return (
    <Sheet title={t('assistant.photo.attach')} closeLabel={t('common.cancel')} onClose={onClose}>
      <Text variant="secondary">{t('assistant.photo.hint')}</Text>
      {source === 'camera' ? (
        <CameraCapture onCapture={onCapture} />
      ) : (
        <Button
          icon={CameraIcon}
          label={t('assistant.photo.camera')}
          onPress={() => setSource('camera')}
        />
      )}
      <Button icon={Images} label={t('pictures.choosePhoto')} onPress={choosePhoto} />
      {source === 'library' && picker.error !== null && <PhotoErrorNotice error={picker.error} />}
    </Sheet>
  );
}
