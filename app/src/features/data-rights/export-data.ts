import { EXPORT_FORMAT, EXPORT_VERSION } from '@steady/domain/export/export-document';
import { writeExportFile } from '@steady/domain/export/export-file';
import { runInSlices } from '@steady/domain/time/pausable';
import { collectImages, collectPerson } from '../../data/export/person-records';
import type { Workspace } from '../../data/session/workspace';

/**
 * Works offline. With a connection, it first pulls other devices' edits and adds the server's
 * rows. With `profileId`, the file holds that profile's records and nothing about the account.
 */
export async function buildExportFile(
  workspace: Workspace,
  locale: string,
  profileId?: string,
): Promise<Uint8Array> {
  const isOnline = (await workspace.sync.syncNow()) === 'synced';
  if (isOnline) await workspace.images.syncImages(workspace.listOwnerIds());

  const ownerIds = profileId ? [profileId] : workspace.listOwnerIds();
  const document = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(workspace.serverClock.now()).toISOString(),
    people: await Promise.all(ownerIds.map((id) => collectPerson(workspace, id))),
    serverData: isOnline && !profileId ? await workspace.callApi('exportServerData', {}) : null,
  } as const;
  const usesDecimalComma = (0.5).toLocaleString(locale).includes(',');
  const imageFiles = await collectImages(workspace, ownerIds);
  return runInSlices(writeExportFile(document, imageFiles, usesDecimalComma));
}
