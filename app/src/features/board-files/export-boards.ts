import { resolveCardColor } from '@steady/domain/cards/card-colors';
import type { CardLibrary } from '@steady/domain/cards/card-library';
import type { Card } from '@steady/domain/cards/starter-cards';
import type { PictureRef } from '@steady/domain/fields';
import type { BoardCard } from '@steady/domain/formats/open-board';
import { writeOpenBoard } from '@steady/domain/formats/write-open-board';
import type { ImageFile } from '@steady/domain/images/image-data';
import { runInSlices } from '@steady/domain/time/pausable';

function getPictureKey(picture: PictureRef): string {
  return picture.kind === 'bundled' ? picture.name : picture.imageId;
}

/** An .obz with one board for each group. `missingImageCount` counts pictures not on this device. */
export async function exportBoards(
  { groups }: CardLibrary,
  locale: string,
  readPicture: (picture: PictureRef) => Promise<ImageFile | null>,
): Promise<{ bytes: Uint8Array; missingImageCount: number }> {
  const imagesByKey = new Map<string, ImageFile | null>();
  for (const { picture } of groups.flatMap(({ cards }) => cards)) {
    if (picture && !imagesByKey.has(getPictureKey(picture))) {
      imagesByKey.set(getPictureKey(picture), await readPicture(picture));
    }
  }

  const convertCard = ({
    text,
    spokenText,
    color,
    picture,
    linkedGroupId,
    isHidden,
  }: Card): BoardCard => ({
    text,
    spokenText: spokenText || undefined,
    color: resolveCardColor(color),
    image: (picture && imagesByKey.get(getPictureKey(picture))) ?? undefined,
    pictureName: picture?.kind === 'bundled' ? picture.name : undefined,
    linkedBoardIndex: linkedGroupId
      ? groups.findIndex(({ id }) => id === linkedGroupId)
      : undefined,
    isHidden: isHidden || undefined,
  });
  const boards = groups.map(({ name, cards }) => ({ name, cards: cards.map(convertCard) }));
  return {
    bytes: await runInSlices(writeOpenBoard(boards, locale)),
    missingImageCount: [...imagesByKey.values()].filter((image) => image === null).length,
  };
}
