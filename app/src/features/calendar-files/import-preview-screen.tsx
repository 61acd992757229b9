import { buildImportEdits, type SeriesPlan } from '@steady/domain/calendar/plan-import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Panel, Row } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { OnlyMeField } from '../circle/only-me-field';
import { useDayFormatter } from '../health/use-day-formatter';
import type { ImportPreview } from './use-import-preview';

interface PlanRowProps {
  plan: SeriesPlan;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function PlanRow({ plan, isSelected, onChange }: PlanRowProps) {
  const { t } = useTranslation();
  const { formatAppointmentTime } = useDayFormatter();
  const { firstAppointment, appointmentCount } = plan;
  const lines = [
    joinDetails(formatAppointmentTime(firstAppointment), firstAppointment.place),
    joinDetails(
      t(`calendarFiles.status.${plan.status}`),
      appointmentCount > 1 && t('calendarFiles.dateCount', { count: appointmentCount }),
    ),
    plan.hasUnknownZone && t('calendarFiles.unknownZone'),
    plan.isShortened && t('calendarFiles.shortened'),
  ];
  return (
    <Panel style={{ paddingVertical: 4 }}>
      <ToggleField
        role="checkbox"
        label={firstAppointment.title}
        hint={lines.filter(Boolean).join('\n')}
        value={isSelected}
        onChange={onChange}
      />
    </Panel>
  );
}

function countAppointments(plans: SeriesPlan[]): number {
  return plans.reduce((total, { appointmentCount }) => total + appointmentCount, 0);
}

function PreviewNotices({
  preview: { plans, includesPast, unreadableCount },
}: {
  preview: ImportPreview;
}) {
  const { t } = useTranslation();
  const unchangedCount = countAppointments(plans.filter(({ status }) => status === 'unchanged'));
  return (
    <>
      {unreadableCount > 0 && (
        <Notice title={t('calendarFiles.unreadable', { count: unreadableCount })} />
      )}
      {unchangedCount > 0 && (
        <Notice tone="tint" title={t('calendarFiles.unchanged', { count: unchangedCount })} />
      )}
      {plans.length === 0 && (
        <Notice
          title={t(includesPast ? 'calendarFiles.noEvents' : 'calendarFiles.noUpcomingEvents')}
        />
      )}
    </>
  );
}

interface ImportPreviewScreenProps {
  preview: ImportPreview;
  onIncludePast: (includesPast: boolean) => Promise<void>;
  onClose: () => void;
}

export function ImportPreviewScreen({ preview, onIncludePast, onClose }: ImportPreviewScreenProps) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const [onlyMe, setOnlyMe] = useState(false);
  const plans = preview.plans.filter(({ status }) => status !== 'unchanged');
  const selectedPlans = plans.filter(({ seriesId }) => !excludedIds.has(seriesId));
  const isAllSelected = selectedPlans.length === plans.length;

  function setIsSelected(seriesId: string, isSelected: boolean): void {
    const nextIds = new Set(excludedIds);
    if (isSelected) nextIds.delete(seriesId);
    else nextIds.add(seriesId);
    setExcludedIds(nextIds);
  }

  async function importSelected(): Promise<void> {
    const { edits, undoEdits } = buildImportEdits(selectedPlans, onlyMe);
    await writeEdits(edits);
    showMessage({ text: t('calendarFiles.imported'), onUndo: () => writeEdits(undoEdits) });
    navigateBack();
  }

  const importLabel = selectedPlans.every(({ status }) => status === 'new')
    ? t('calendarFiles.importCount', { count: countAppointments(selectedPlans) })
    : t('calendarFiles.applyChanges');

  return (
    <ListScreen
      title={t('calendarFiles.previewTitle')}
      subtitle={preview.file.name}
      onBack={onClose}
      footer={
        plans.length > 0 && (
          <Button
            variant="primary"
            label={importLabel}
            disabled={selectedPlans.length === 0}
            onPress={importSelected}
          />
        )
      }
      list={{
        data: plans,
        keyExtractor: ({ seriesId }) => seriesId,
        renderItem: ({ item }) => (
          <PlanRow
            plan={item}
            isSelected={!excludedIds.has(item.seriesId)}
            onChange={(isSelected) => setIsSelected(item.seriesId, isSelected)}
          />
        ),
      }}
    >
      <PreviewNotices preview={preview} />
      <Panel gap={0} style={{ paddingVertical: 4 }}>
        <ToggleField
          label={t('calendarFiles.includePast')}
          value={preview.includesPast}
          onChange={onIncludePast}
        />
        {plans.length > 0 && (
          <OnlyMeField permission="health" value={onlyMe} onChange={setOnlyMe} />
        )}
      </Panel>
      {plans.length > 1 && (
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Text variant="label" headingLevel={2}>
            {t('calendarFiles.choose')}
          </Text>
          <Button
            size="small"
            label={t(isAllSelected ? 'calendarFiles.selectNone' : 'calendarFiles.selectAll')}
            onPress={() =>
              setExcludedIds(new Set(isAllSelected ? plans.map(({ seriesId }) => seriesId) : []))
            }
          />
        </Row>
      )}
    </ListScreen>
  );
}
