import Camera from '@lucide/icons/icons/camera';
import Images from '@lucide/icons/icons/images';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '../../device/photos/encoding';
import { PhotoError } from '../../device/photos/types';
import { describeError } from '../../i18n/describe-error';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { usePhotoPicker } from './use-photo-picker';

export function PhotoErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { code, fileName } = error instanceof PhotoError ? error : { code: null, fileName: null };
  const limits = { megabytes: MAX_PHOTO_MEGABYTES, megapixels: MAX_PHOTO_MEGAPIXELS };
  const text = code ? t(`pictures.errors.${code}`, limits) : describeError(error, t);
  useAnnouncement(text);
  return (
    <Notice
      title={fileName ? t('pictures.fileNotAdded', { fileName }) : t('pictures.notAdded')}
      text={text}
    >
      {code === 'cameraDenied' && links.openSettings && (
        <Button size="small" label={t('pictures.openSettings')} onPress={links.openSettings} />
      )}
    </Notice>
  );
}

/** "Take photo" and "Choose photo", with the reason below them if a photo is refused. */
export function PhotoButtons(options: Parameters<typeof usePhotoPicker>[0]) {
  const { t } = useTranslation();
  const { pickPhoto, error } = usePhotoPicker(options);
  return (
    <>
      <Row wrap>
        <Button
          grow={1}
          size="small"
          icon={Camera}
          label={t('pictures.takePhoto')}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          grow={1}
          size="small"
          icon={Images}
          label={t('pictures.choosePhoto')}
          onPress={() => pickPhoto('library')}
        />
      </Row>
      {error !== null && <PhotoErrorNotice error={error} />}
    </>
  );
}
