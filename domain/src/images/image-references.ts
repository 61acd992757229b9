import { canReadEntity, canReadRecord, canWriteEntity, type Access } from '../access/access';
import { ENTITY_NAMES, getEntity } from '../entities/registry';
import type { RecordReader } from '../records/reader';
import { parseRecord, type SyncRecord } from '../records/record';

const IMAGE_ENTITIES = ENTITY_NAMES.filter((name) => 'getImageIds' in getEntity(name));

export function referencesImage(record: SyncRecord): boolean {
  const entity = IMAGE_ENTITIES.find((name) => name === record.entity);
  const data = entity && parseRecord(record);
  if (!entity || !data) return false;
  return (getEntity(entity).getImageIds?.(data) ?? []).length > 0;
}

/** The ids of the images used by the records that `access` may read. */
export async function loadReferencedImageIds(
  reader: RecordReader,
  access: Access = { kind: 'full' },
): Promise<Set<string>> {
  const imageIds = new Set<string>();
  for (const entity of IMAGE_ENTITIES.filter((name) => canReadEntity(access, name))) {
    // A chat grows for years, and few of its messages have a photo.
    const range = entity === 'chatMessage' ? { filterHint: { field: 'imageId' } } : {};
    for (const data of await reader.list(entity, range)) {
      if (!canReadRecord(access, { entity, data })) continue;
      for (const imageId of getEntity(entity).getImageIds?.(data) ?? []) imageIds.add(imageId);
    }
  }
  return imageIds;
}

export function canUploadImages(access: Access): boolean {
  return IMAGE_ENTITIES.some((entity) => canWriteEntity(access, entity));
}
