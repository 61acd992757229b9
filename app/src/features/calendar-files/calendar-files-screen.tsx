import { writeCalendar } from '@steady/domain/calendar/write-calendar';
import type { Appointment } from '@steady/domain/health/appointments';
import { runInSlices } from '@steady/domain/time/pausable';
import FolderOpen from '@lucide/icons/icons/folder-open';
import Share from '@lucide/icons/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/queries/use-records';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Panel, Section } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CALENDAR_LIMITS } from './describe-calendar-error';
import { ImportPreviewScreen } from './import-preview-screen';
import { useImportPreview } from './use-import-preview';

function ExportPanel({ appointments }: { appointments: Appointment[] }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [includesOnlyMe, setIncludesOnlyMe] = useState(false);
  const exported = appointments.filter(({ onlyMe }) => includesOnlyMe || !onlyMe);

  const exportAppointments = async () =>
    files.shareFile({
      name: t('calendarFiles.fileName'),
      mimeType: 'text/calendar',
      bytes: new TextEncoder().encode(await runInSlices(writeCalendar(exported))),
    });

  return (
    <Panel>
      <Text>{t('calendarFiles.exportText')}</Text>
      {appointments.some(({ onlyMe }) => onlyMe) && (
        <ToggleField
          label={t('calendarFiles.includeOnlyMe')}
          value={includesOnlyMe}
          onChange={setIncludesOnlyMe}
        />
      )}
      <Button
        icon={Share}
        label={t('calendarFiles.exportCount', { count: exported.length })}
        disabled={exported.length === 0}
        onPress={exportAppointments}
      />
    </Panel>
  );
}

export function CalendarFilesScreen() {
  const { t } = useTranslation();
  const appointmentsRead = useRecords('appointment');
  const { preview, pickFile, readFile, closePreview } = useImportPreview();

  if (preview) {
    return (
      <ImportPreviewScreen
        preview={preview}
        onIncludePast={(includesPast) => readFile(preview.file, includesPast)}
        onClose={closePreview}
      />
    );
  }
  return (
    <Screen title={t('calendarFiles.title')}>
      <Section title={t('calendarFiles.importTitle')}>
        <Panel>
          <Text>{t('calendarFiles.importText')}</Text>
          <Button
            variant="primary"
            icon={FolderOpen}
            label={t('calendarFiles.pickFile')}
            onPress={pickFile}
          />
          <Text variant="secondary">{t('calendarFiles.limits', CALENDAR_LIMITS)}</Text>
        </Panel>
      </Section>
      <Section title={t('calendarFiles.exportTitle')}>
        <ReadView read={appointmentsRead}>
          {(appointments) => <ExportPanel appointments={appointments} />}
        </ReadView>
      </Section>
    </Screen>
  );
}
