import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { Workspace } from '../../data/session/workspace';
import { getDefaultPreferences } from '../../data/subject/default-preferences';
import type { Device } from '../../device/device';
import { loadI18n } from '../../i18n/i18n';

/** Android lists the channels in its settings, so they are named in the account's language. */
export async function configureChannels(
  { records, personId }: Workspace,
  { notifications, system }: Device,
): Promise<void> {
  // An alert must show even if storage has failed.
  const stored = await records
    .createReader(personId)
    .get('preferences', SINGLETON_ID)
    .catch(() => null);
  const { t } = await loadI18n((stored ?? getDefaultPreferences(system)).language);
  await notifications.configureChannels(t('reminders.channels', { returnObjects: true }));
}
