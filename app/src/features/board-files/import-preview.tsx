import type { BoardImportPlan } from '@steady/domain/cards/board-import';
import type { Board, Omissions } from '@steady/domain/formats/open-board';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { useWakeLock } from '../../ui/use-wake-lock';
import { importBoards } from './import-boards';

const SAMPLE_CARD_COUNT = 6;

export interface PendingImport {
  fileName: string;
  plan: BoardImportPlan;
  omissions: Omissions;
}

function OmissionList({ plan, omissions }: Omit<PendingImport, 'fileName'>) {
  const { t } = useTranslation();
  const counts = { duplicates: plan.duplicateCount, ...omissions, shortened: plan.shortenedCount };
  const names = (Object.keys(counts) as (keyof typeof counts)[]).filter((name) => counts[name] > 0);
  if (names.length === 0) return null;
  return (
    <Panel gap={8} tone="notice">
      <Text variant="strong" headingLevel={2}>
        {t('boardFiles.preview.leftOut')}
      </Text>
      {names.map((name) => (
        <Text key={name} variant="secondary" color="foreground">
          {t(`boardFiles.omissions.${name}`, { count: counts[name] })}
        </Text>
      ))}
    </Panel>
  );
}

function BoardSummary({ name, cards }: Board) {
  const { t } = useTranslation();
  const sampleTexts = cards.slice(0, SAMPLE_CARD_COUNT).map(({ text }) => text);
  return (
    <Panel gap={0}>
      <Text variant="strong">{name}</Text>
      <Text variant="label">{t('cards.cardCount', { count: cards.length })}</Text>
      <Text variant="secondary" numberOfLines={4}>
        {[...sampleTexts, ...(cards.length > SAMPLE_CARD_COUNT ? ['…'] : [])].join(' · ')}
      </Text>
    </Panel>
  );
}

function ImportProgress({ percent, onCancel }: { percent: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('boardFiles.preview.progress', { percent });
  const barStyle = { height: 12, borderRadius: RADIUS.pill };
  useWakeLock();
  return (
    <Column gap={8}>
      <Text variant="label">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[barStyle, { backgroundColor: colors.divider }]}
      >
        <View style={[barStyle, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <Button label={t('common.cancel')} onPress={onCancel} />
    </Column>
  );
}

interface ImportPreviewProps extends PendingImport {
  onImported: () => void;
  onCancel: () => void;
}

/** Shows what a file would add, and imports it. Leaving this screen cancels a running import. */
export function ImportPreview({
  fileName,
  plan,
  omissions,
  onImported,
  onCancel,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { images } = useWorkspace();
  const subject = useSubject();
  const showMessage = useShowMessage();
  const [percent, setPercent] = useState<number | null>(null);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);
  const cards = plan.groups.flatMap((group) => group.cards);

  async function runImport(): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));
    onProgress(0);
    const result = await importBoards(plan, {
      subject,
      images,
      photos,
      signal,
      onProgress,
    }).finally(() => setPercent(null));
    if (!result) return;
    const count = result.damagedImageCount;
    showMessage(count > 0 ? { text: t('boardFiles.damagedImages', { count }) } : null);
    onImported();
  }

  return (
    <ListScreen
      title={t('boardFiles.preview.title')}
      subtitle={fileName}
      onBack={onCancel}
      list={{ data: plan.groups, renderItem: ({ item }) => <BoardSummary {...item} /> }}
    >
      {cards.length === 0 ? (
        <Text role="status">{t('boardFiles.preview.nothingNew')}</Text>
      ) : (
        <>
          <Text>
            {[
              t('boardFiles.preview.groupCount', { count: plan.groups.length }),
              t('cards.cardCount', { count: cards.length }),
              t('boardFiles.preview.pictureCount', {
                count: cards.filter(({ image }) => image).length,
              }),
            ].join(' · ')}
          </Text>
          <OmissionList plan={plan} omissions={omissions} />
          {percent === null ? (
            <Button
              variant="primary"
              label={t('boardFiles.preview.confirm', { count: cards.length })}
              onPress={runImport}
            />
          ) : (
            <ImportProgress percent={percent} onCancel={onCancel} />
          )}
        </>
      )}
    </ListScreen>
  );
}
