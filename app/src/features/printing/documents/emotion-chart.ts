import { EMOTION_ANSWERS, type EmotionEntry } from '@steady/domain/entities/emotions';
import { computeDailyIntensities } from '@steady/domain/insights/emotion-statistics';
import { listDates, type Period } from '@steady/domain/time/local-date';
import { html, type Html } from './html';
import type { PrintContext } from './page';

const STYLE = html`<style>
  .chart {
    table-layout: fixed;
    font-size: 8pt;
  }
  .chart th,
  .chart td {
    padding: 3pt 0;
    border: 0.5pt solid #d5d8d6;
    text-align: center;
    white-space: nowrap;
    vertical-align: middle;
  }
  .chart tr > :first-child {
    width: 105pt;
    padding-left: 4pt;
    font-size: 9pt;
    text-align: left;
    white-space: normal;
  }
  .level-1 {
    background: #eef5f2;
  }
  .level-2 {
    background: #d8e9e3;
  }
  .level-3 {
    background: #bcdad0;
  }
  .level-4 {
    background: #9bc7b9;
    font-weight: 700;
  }
  .level-5 {
    background: #78b2a1;
    font-weight: 700;
  }
</style>`;

function renderCell({ mean }: { mean: number | null }): Html {
  const level = mean && Math.round(mean);
  return html`<td class="level-${level}">${level}</td>`;
}

/** One row per emotion, so joy and fear are never averaged together. A day without one is blank. */
export function renderEmotionChart(
  entries: EmotionEntry[],
  period: Period,
  { t }: PrintContext,
): Html {
  const rows = EMOTION_ANSWERS.flatMap((emotion) => {
    const matching = entries.filter((entry) => entry.emotion === emotion);
    if (matching.length === 0) return [];
    return html`<tr>
      <th>${t(`emotions.names.${emotion}`)} (${matching.length})</th>
      ${computeDailyIntensities(matching, period).map(renderCell)}
    </tr>`;
  });
  const dayHeadings = listDates(period).map((date) => html`<th>${Number(date.slice(8))}</th>`);
  return html`${STYLE}
    <p>${t('printing.pack.chartText')}</p>
    <table class="chart">
      <tr>
        <th>${t('printing.pack.dayOfMonth')}</th>
        ${dayHeadings}
      </tr>
      ${rows}
    </table>`;
}
