import type { SavedRoutine } from '@steady/domain/routines/saved-routine';
import { joinDetails } from '../../../i18n/join-details';
import { html } from './html';
import { renderHeader, renderPicture, type PrintContext, type PrintDocument } from './page';

export const SCHEDULE_SECTIONS = ['pictures', 'times', 'durations', 'checkboxes'] as const;
type ScheduleSection = (typeof SCHEDULE_SECTIONS)[number];

const STYLE = html`<style>
  .step {
    display: flex;
    align-items: center;
    gap: 16pt;
    min-height: 72pt;
    margin-bottom: 7pt;
    padding: 6pt 18pt;
    border: 1pt solid var(--line);
    border-radius: 14pt;
    font-size: 13pt;
    break-inside: avoid;
  }
  .step h2 {
    margin: 0;
    color: inherit;
    font-size: 19pt;
    break-after: auto;
  }
  .number {
    width: 26pt;
    color: var(--primary);
    font-size: 19pt;
    white-space: nowrap;
  }
  .picture,
  .picture img {
    width: 58pt;
    height: 58pt;
  }
  .words {
    flex: 1;
  }
  .checkbox {
    width: 34pt;
    height: 34pt;
    border: 2pt solid var(--primary);
    border-radius: 8pt;
  }
</style>`;

function describeDays(days: number[], { t, formatter }: PrintContext): string {
  if (days.length === formatter.orderedWeekdays.length) return t('health.frequency.daily');
  return formatter.formatWeekdays(days);
}

export async function renderPictureSchedule(
  { routine, steps }: SavedRoutine,
  sections: ScheduleSection[],
  context: PrintContext,
): Promise<PrintDocument> {
  const { formatter } = context;
  const rows = steps.map(async ({ title, time, durationMin, picture }, index) => {
    const detail = joinDetails(
      sections.includes('times') && time && formatter.formatTime(time),
      sections.includes('durations') && formatter.formatDuration(durationMin),
    );
    const pictureCell =
      sections.includes('pictures') &&
      html`<div class="picture">${await renderPicture(picture, context)}</div>`;
    return html`<div class="step">
      <b class="number">${index + 1}</b>
      ${pictureCell}
      <div class="words">
        <h2>${title}</h2>
        <p>${detail}</p>
      </div>
      ${sections.includes('checkboxes') && html`<div class="checkbox"></div>`}
    </div>`;
  });
  const header = renderHeader(routine.name, describeDays(routine.days, context));
  return { title: routine.name, body: html`${STYLE} ${header} ${await Promise.all(rows)}` };
}
