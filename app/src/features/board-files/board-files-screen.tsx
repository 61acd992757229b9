import { buildImportUndo } from '@steady/domain/cards/board-import';
import type { CardLibrary } from '@steady/domain/cards/card-library';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LibraryGate } from '../cards/library-gate';
import { useSelectedGroup } from '../cards/use-selected-group';
import { ExportPanel } from './export-panel';
import { ImportPanel } from './import-panel';
import { ImportPreview, type PendingImport } from './import-preview';

interface LastImport {
  importId: string;
  fileName: string;
  firstGroupId: string | null;
}

function LastImportNotice({
  library,
  importId,
  fileName,
  firstGroupId,
}: LastImport & { library: CardLibrary }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { selectGroup } = useSelectedGroup(library);
  const showMessage = useShowMessage();
  const { undoEdits, redoEdits } = buildImportUndo(library, importId);
  if (undoEdits.length === 0) return null;

  function openCards(): void {
    selectGroup(firstGroupId);
    router.dismissTo('/cards');
  }

  async function undoImport(): Promise<void> {
    await writeEdits(undoEdits);
    showMessage({ text: t('boardFiles.undone'), onUndo: () => writeEdits(redoEdits) });
  }

  return (
    <Notice tone="tint" title={t('boardFiles.imported', { fileName })}>
      <Button size="small" label={t('boardFiles.openCards')} onPress={openCards} />
      <Button size="small" label={t('boardFiles.undo')} onPress={undoImport} />
    </Notice>
  );
}

function BoardFiles({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { ownerId } = useSubject();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);
  const [lastImport, setLastImport] = useLocalValue<LastImport | null>({
    key: `lastBoardImport.${ownerId}`,
    defaultValue: null,
  });

  function handleImported({ fileName, plan }: PendingImport): void {
    setLastImport({ fileName, importId: plan.importId, firstGroupId: plan.groups[0]?.id ?? null });
    setPendingImport(null);
  }

  if (pendingImport) {
    return (
      <ImportPreview
        {...pendingImport}
        onImported={() => handleImported(pendingImport)}
        onCancel={() => setPendingImport(null)}
      />
    );
  }
  return (
    <Screen title={t('boardFiles.title')}>
      {lastImport && <LastImportNotice library={library} {...lastImport} />}
      <Section title={t('boardFiles.import.title')}>
        <ImportPanel library={library} onRead={setPendingImport} />
      </Section>
      <Section title={t('boardFiles.export.title')}>
        <ExportPanel library={library} />
      </Section>
    </Screen>
  );
}

export function BoardFilesScreen() {
  const { t } = useTranslation();
  return (
    <LibraryGate title={t('boardFiles.title')}>
      {(library) => <BoardFiles library={library} />}
    </LibraryGate>
  );
}
