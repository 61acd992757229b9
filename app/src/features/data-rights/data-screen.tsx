import { ExportFileError, MAX_EXPORT_FILE_BYTES } from '@steady/domain/export/export-document';
import { readExportFile, type ExportFile } from '@steady/domain/export/export-file';
import { runInSlices } from '@steady/domain/time/pausable';
import { useLocalSearchParams } from 'expo-router';
import Download from '@lucide/icons/icons/download';
import Upload from '@lucide/icons/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectDay } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { usePerson } from '../family/use-person';
import { buildExportFile } from './export-data';
import { RestoreSheet } from './restore-sheet';

export function DataScreen() {
  const { t } = useTranslation();
  const { files } = useDevice();
  const workspace = useWorkspace();
  const { locale } = useFormatter();
  const { today } = useSubjectDay();
  const showMessage = useShowMessage();
  const { profileId } = useLocalSearchParams<{ profileId?: string }>();
  const person = usePerson(profileId ?? workspace.personId);
  const [pickedFile, setPickedFile] = useState<ExportFile | null>(null);

  async function exportData(): Promise<void> {
    showMessage({ text: t('dataRights.export.working') });
    const bytes = await buildExportFile(workspace, locale, profileId);
    showMessage(null);
    await files.shareFile({ name: `steady-${today}.zip`, mimeType: 'application/zip', bytes });
  }

  async function pickExportFile(): Promise<void> {
    showMessage(null);
    const file = await files.pickFile({ maxBytes: MAX_EXPORT_FILE_BYTES });
    if (!file) return;
    try {
      setPickedFile(await runInSlices(readExportFile(file.bytes)));
    } catch (error) {
      if (!(error instanceof ExportFileError)) throw error;
      showMessage({
        text: t(`dataRights.refusals.${error.reason}`, { name: file.name }),
        isError: true,
      });
    }
  }

  function finishRestore(skippedCount: number): void {
    setPickedFile(null);
    showMessage({
      text:
        skippedCount > 0
          ? t('dataRights.restore.doneWithSkips', { count: skippedCount })
          : t('dataRights.restore.done'),
    });
  }

  return (
    <Screen title={t('settings.sections.data')} subtitle={profileId && person.name}>
      <Panel>
        <Text variant="heading" headingLevel={2}>
          {t('dataRights.export.title')}
        </Text>
        <Text>{t('dataRights.export.contents')}</Text>
        <Text variant="secondary">{t('dataRights.export.warning')}</Text>
        <Button
          variant="primary"
          icon={Download}
          label={t('dataRights.export.action')}
          onPress={exportData}
        />
      </Panel>
      {!profileId && (
        <Panel>
          <Text variant="heading" headingLevel={2}>
            {t('dataRights.restore.title')}
          </Text>
          <Text>{t('dataRights.restore.effect')}</Text>
          <Button icon={Upload} label={t('dataRights.restore.pick')} onPress={pickExportFile} />
        </Panel>
      )}
      {pickedFile && (
        <RestoreSheet
          file={pickedFile}
          onRestored={finishRestore}
          onClose={() => setPickedFile(null)}
        />
      )}
    </Screen>
  );
}
