import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { base64 } from '@scure/base';
import type { Language, PictureRef } from '@steady/domain/fields';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import type { PrintJob } from '../../device/printer/types';
import { createFormatter } from '../../i18n/formatter';
import { loadI18n } from '../../i18n/i18n';
import { PICTURE_SOURCES } from '../pictures/picture-sources';
import { renderPage, type PrintContext, type PrintDocument } from './documents/page';

export type RenderDocument = (context: PrintContext) => Promise<PrintDocument>;

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function useBuildPrintJob() {
  const { files, system } = useDevice();
  const { images } = useWorkspace();
  const subject = useSubject();

  const readAssetBase64 = async (asset: number | string) =>
    base64.encode(await files.readAsset(asset));

  async function loadPicture(picture: PictureRef): Promise<string | null> {
    if (picture.kind === 'image') return images.readImage(subject, picture.imageId);
    const assetId = Object.hasOwn(PICTURE_SOURCES, picture.name) && PICTURE_SOURCES[picture.name];
    return assetId ? `data:image/svg+xml;base64,${await readAssetBase64(assetId)}` : null;
  }

  return async (language: Language, renderDocument: RenderDocument): Promise<PrintJob> => {
    const i18n = await loadI18n(language);
    const settings = system.getLocaleSettings();
    const [content, regular, bold] = await Promise.all([
      renderDocument({ t: i18n.t, formatter: createFormatter(i18n, settings), loadPicture }),
      readAssetBase64(AtkinsonHyperlegibleNext_400Regular),
      readAssetBase64(AtkinsonHyperlegibleNext_700Bold),
    ]);
    return {
      html: renderPage(content, language, { regular, bold }),
      paperSize: LETTER_REGIONS.includes(settings.regionCode ?? '') ? LETTER_SIZE_PT : A4_SIZE_PT,
    };
  };
}
