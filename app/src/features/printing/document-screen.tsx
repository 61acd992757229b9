import { LANGUAGES } from '@steady/domain/fields';
import FileDown from '@lucide/icons/icons/file-down';
import Printer from '@lucide/icons/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import type { PrintJob } from '../../device/printer/types';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/fields/choice-field';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useBuildPrintJob, type RenderDocument } from './use-build-print-job';

function PrintButtons({
  fileName,
  buildJob,
}: {
  fileName: string;
  buildJob: () => Promise<PrintJob>;
}) {
  const { t } = useTranslation();
  const { printer, files } = useDevice();
  const { createPdf } = printer;
  const sharePdf = (bytes: Uint8Array) =>
    files.shareFile({ name: fileName, mimeType: 'application/pdf', bytes });

  return (
    <Row wrap>
      <Button
        grow={1}
        variant="primary"
        icon={Printer}
        label={t(createPdf ? 'printing.print' : 'printing.printOrSave')}
        onPress={() => buildJob().then(printer.print)}
      />
      {createPdf && (
        <Button
          grow={1}
          icon={FileDown}
          label={t('printing.savePdf')}
          onPress={() => buildJob().then(createPdf).then(sharePdf)}
        />
      )}
    </Row>
  );
}

interface DocumentScreenProps {
  title: string;
  /** Null while there is nothing to print. */
  renderDocument: RenderDocument | null;
  /** The document's own options. */
  children: ReactNode;
}

export function DocumentScreen({ title, renderDocument, children }: DocumentScreenProps) {
  const { t } = useTranslation();
  const buildPrintJob = useBuildPrintJob();
  const [language, setLanguage] = useState(useViewer().preferences.language);
  return (
    <Screen
      title={title}
      footer={
        renderDocument && (
          <PrintButtons
            fileName={`${title}.pdf`}
            buildJob={() => buildPrintJob(language, renderDocument)}
          />
        )
      }
    >
      {children}
      <ChoiceField
        label={t('printing.language')}
        hint={t('printing.languageHint')}
        options={LANGUAGES.map((value) => ({ value, label: t(`printing.languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
    </Screen>
  );
}
