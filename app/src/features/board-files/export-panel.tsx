import type { CardLibrary } from '@steady/domain/cards/card-library';
import type { PictureRef } from '@steady/domain/fields';
import { identifyImage } from '@steady/domain/images/image-data';
import Share from '@lucide/icons/icons/share';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectDay } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { Text } from '../../ui/text';
import { PICTURE_SOURCES } from '../pictures/picture-sources';
import { exportBoards } from './export-boards';

export function ExportPanel({ library }: { library: CardLibrary }) {
  const { t, i18n } = useTranslation();
  const { files } = useDevice();
  const { images } = useWorkspace();
  const { today } = useSubjectDay();
  const showMessage = useShowMessage();

  async function readPicture(picture: PictureRef) {
    if (picture.kind === 'image') return images.readImageFile(picture.imageId);
    const source = PICTURE_SOURCES[picture.name];
    return source === undefined ? null : identifyImage(await files.readAsset(source));
  }

  async function shareBoards(): Promise<void> {
    const { bytes, missingImageCount } = await exportBoards(library, i18n.language, readPicture);
    // Labeled as a zip, some systems would rename the file to .zip.
    await files.shareFile({
      name: `steady-cards-${today}.obz`,
      mimeType: 'application/octet-stream',
      bytes,
    });
    if (missingImageCount > 0)
      showMessage({ text: t('boardFiles.export.missingImages', { count: missingImageCount }) });
  }

  return (
    <Panel>
      <Text>{t('boardFiles.export.text')}</Text>
      <Button icon={Share} label={t('boardFiles.export.action')} onPress={shareBoards} />
    </Panel>
  );
}
