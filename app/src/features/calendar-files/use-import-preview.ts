import { MAX_CALENDAR_BYTES } from '@steady/domain/calendar/limits';
import { getImportPeriod, planImport, type SeriesPlan } from '@steady/domain/calendar/plan-import';
import { readCalendarSeries } from '@steady/domain/calendar/read-series';
import { runInSlices } from '@steady/domain/time/pausable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useSubjectDay } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import type { NamedFile } from '../../device/files/types';
import { useShowMessage } from '../../ui/messages';
import { describeCalendarError } from './describe-calendar-error';

export interface ImportPreview {
  file: NamedFile;
  includesPast: boolean;
  plans: SeriesPlan[];
  unreadableCount: number;
}

/** Picks and reads a file. A refused file leaves the preview as it was and shows the reason. */
export function useImportPreview() {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { reader } = useSubject();
  const { today, zone } = useSubjectDay();
  const showMessage = useShowMessage();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  async function readFile(file: NamedFile, includesPast: boolean): Promise<void> {
    showMessage(null);
    const stored = await reader.list('appointment');
    const period = getImportPeriod(today, includesPast);
    const { series, unreadableCount } = await runInSlices(
      readCalendarSeries(file.bytes, period, zone),
    );
    const plans = await runInSlices(
      planImport(series, stored, { period, defaultTitle: t('calendarFiles.untitled') }),
    );
    setPreview({ file, includesPast, plans, unreadableCount });
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickFile({ maxBytes: MAX_CALENDAR_BYTES });
    if (file) await readFile(file, false);
  }

  const showError = (error: unknown) =>
    showMessage({ text: describeCalendarError(error, t), isError: true });

  return {
    preview,
    pickFile: () => pickFile().catch(showError),
    readFile: (file: NamedFile, includesPast: boolean) =>
      readFile(file, includesPast).catch(showError),
    closePreview: () => setPreview(null),
  };
}
