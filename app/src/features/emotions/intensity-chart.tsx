import { EMOTIONS, type EmotionAnswer, type EmotionEntry } from '@steady/domain/entities/emotions';
import {
  computeDailyIntensities,
  computeMeanIntensity,
  type MeanIntensity,
} from '@steady/domain/insights/emotion-statistics';
import type { Period } from '@steady/domain/time/local-date';
import type { TFunction } from 'i18next';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../data/queries/read';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { RadioRow } from '../../ui/fields/radio-row';
import { List } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { NO_VALUE_LABEL } from '../charts/chart-day';
import { DayChart } from '../charts/day-chart';
import { FigurePanel, FigureSummary } from '../charts/figure-panel';
import { describeIntensity } from './describe-entry';

const MAX_INTENSITY = 5;

/** Null selects every emotion. */
type EmotionFilter = EmotionAnswer | null;

function filterEntries(entries: EmotionEntry[], filter: EmotionFilter): EmotionEntry[] {
  return entries.filter(({ emotion }) => filter === null || emotion === filter);
}

function describeMean({ mean, entryCount }: MeanIntensity, t: TFunction): string {
  if (mean === null) return t('insights.intensity.empty');
  return joinDetails(
    describeIntensity(mean, t),
    t('insights.intensity.basis', { count: entryCount }),
  );
}

interface EmotionPickerProps {
  entries: EmotionEntry[];
  value: EmotionFilter;
  onChange: (filter: EmotionFilter) => void;
}

function EmotionPicker({ entries, value, onChange }: EmotionPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (filter: EmotionFilter) =>
    filter ? t(`emotions.names.${filter}`) : t('insights.intensity.allEmotions');
  const presentEmotions = EMOTIONS.filter((emotion) => filterEntries(entries, emotion).length > 0);

  return (
    <>
      <Button
        size="small"
        icon={ChevronDown}
        label={getLabel(value)}
        spokenLabel={`${t('insights.intensity.chooseEmotion')}: ${getLabel(value)}`}
        onPress={() => setIsOpen(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      {isOpen && (
        <Sheet title={t('insights.intensity.chooseEmotion')} onClose={() => setIsOpen(false)}>
          <List>
            {[null, ...presentEmotions].map((filter) => (
              <RadioRow
                key={String(filter)}
                title={getLabel(filter)}
                detail={describeMean(computeMeanIntensity(filterEntries(entries, filter)), t)}
                isSelected={filter === value}
                onSelect={() => {
                  onChange(filter);
                  setIsOpen(false);
                }}
              />
            ))}
          </List>
        </Sheet>
      )}
    </>
  );
}

/** Mean intensity by day, of all emotions or of one, so that joy and fear need not be averaged. */
export function IntensityChart({ period, read }: { period: Period; read: Read<EmotionEntry[]> }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EmotionFilter>(null);
  const title = t('insights.intensity.title');

  function renderChart(allEntries: EmotionEntry[]) {
    const entries = filterEntries(allEntries, filter);
    const total = computeMeanIntensity(entries);
    const days = computeDailyIntensities(entries, period).map((day) => ({
      date: day.date,
      value: day.mean,
      label: day.mean === null ? NO_VALUE_LABEL : t('insights.number', { value: day.mean }),
      description: describeMean(day, t),
    }));
    return (
      <>
        {total.mean === null ? (
          <FigureSummary figure={NO_VALUE_LABEL} text={t('insights.intensity.empty')} />
        ) : (
          <FigureSummary
            figure={describeIntensity(total.mean, t)}
            text={t('insights.intensity.basis', { count: total.entryCount })}
          />
        )}
        {allEntries.length > 0 && (
          <EmotionPicker entries={allEntries} value={filter} onChange={setFilter} />
        )}
        {total.mean !== null && (
          <DayChart
            title={title}
            days={days}
            maxValue={MAX_INTENSITY}
            maxLabel={describeIntensity(MAX_INTENSITY, t)}
          />
        )}
      </>
    );
  }

  return (
    <FigurePanel title={title} read={read}>
      {renderChart}
    </FigurePanel>
  );
}
