import { planBoardImport } from '@steady/domain/cards/board-import';
import type { CardLibrary } from '@steady/domain/cards/card-library';
import { readBoardFile } from '@steady/domain/formats/open-board';
import {
  OPEN_BOARD_LIMITS,
  OpenBoardError,
  type OpenBoardErrorCode,
} from '@steady/domain/formats/open-board-limits';
import { MEGABYTE } from '@steady/domain/images/image-data';
import { runInSlices } from '@steady/domain/time/pausable';
import FolderOpen from '@lucide/icons/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { FileTooLargeError, type NamedFile } from '../../device/files/types';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import type { PendingImport } from './import-preview';

interface ImportPanelProps {
  library: CardLibrary;
  onRead: (pendingImport: PendingImport) => void;
}

export function ImportPanel({ library, onRead }: ImportPanelProps) {
  const { t } = useTranslation();
  const { files, system } = useDevice();
  const [refusal, setRefusal] = useState<{
    fileName: string;
    code: OpenBoardErrorCode | 'noCards';
  } | null>(null);
  const refusalText = refusal
    ? t(`boardFiles.errors.${refusal.code}`, OPEN_BOARD_LIMITS)
    : undefined;
  useAnnouncement(refusalText);

  async function readFile({ name: fileName, bytes }: NamedFile): Promise<void> {
    try {
      const { boards, omissions } = await runInSlices(readBoardFile(bytes));
      if (boards.every(({ cards }) => cards.length === 0))
        return setRefusal({ fileName, code: 'noCards' });
      const plan = planBoardImport(boards, library, {
        importId: system.createId(),
        fallbackName: t('boardFiles.unnamedBoard'),
      });
      onRead({ fileName, plan, omissions });
    } catch (error) {
      if (!(error instanceof OpenBoardError)) throw error;
      setRefusal({ fileName, code: error.code });
    }
  }

  async function chooseFile(): Promise<void> {
    setRefusal(null);
    try {
      const file = await files.pickFile({ maxBytes: OPEN_BOARD_LIMITS.fileMegabytes * MEGABYTE });
      if (file) await readFile(file);
    } catch (error) {
      if (!(error instanceof FileTooLargeError)) throw error;
      setRefusal({ fileName: error.fileName, code: 'tooLarge' });
    }
  }

  return (
    <Panel>
      <Text>{t('boardFiles.import.text')}</Text>
      <Text variant="secondary">{t('boardFiles.import.limits', OPEN_BOARD_LIMITS)}</Text>
      <Button
        variant="primary"
        icon={FolderOpen}
        label={t('boardFiles.import.action')}
        onPress={chooseFile}
      />
      {refusal && (
        <Notice
          title={t('boardFiles.refused', { fileName: refusal.fileName })}
          text={refusalText}
        />
      )}
    </Panel>
  );
}
