import { EXPORT_FORMAT, EXPORT_VERSION } from '@steady/domain/export/export-document';
import { writeExportFile } from '@steady/domain/export/export-file';
import { collectImages, collectPerson } from '../../data/export/person-records';
import type { Workspace } from '../../data/session/workspace';

/** Works offline. With a connection, it first takes in other devices' edits and adds the server's rows. */
export async function buildExportFile(workspace: Workspace, locale: string): Promise<Uint8Array> {
  const isOnline = (await workspace.sync.syncNow()) === 'synced';
  if (isOnline) await workspace.images.syncImages(workspace.listOwnerIds());

  const document = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(workspace.serverClock.now()).toISOString(),
    people: await Promise.all(workspace.listOwnerIds().map((id) => collectPerson(workspace, id))),
    serverData: isOnline ? await workspace.callApi('exportServerData', {}) : null,
  } as const;
  const usesDecimalComma = (0.5).toLocaleString(locale).includes(',');
  return writeExportFile(document, await collectImages(workspace), usesDecimalComma);
}
