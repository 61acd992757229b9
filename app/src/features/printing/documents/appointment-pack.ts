import type { AppointmentPack } from '@steady/domain/health/appointment-pack';
import type { Appointment } from '@steady/domain/health/appointments';
import { countTriggers } from '@steady/domain/insights/emotion-statistics';
import { joinDetails } from '../../../i18n/join-details';
import { describeSchedule } from '../../health/describe-medication';
import { renderEmotionChart } from './emotion-chart';
import { html, type Html } from './html';
import { renderHeader, renderItems, type PrintContext, type PrintDocument } from './page';

export const PACK_SECTIONS = [
  'questions',
  'steps',
  'communication',
  'allergies',
  'medication',
  'adherence',
  'emotions',
  'triggers',
  'log',
] as const;
export type PackSection = (typeof PACK_SECTIONS)[number];

interface PackContent extends AppointmentPack {
  name: string;
  zone: string;
  appointment: Appointment | null;
  sections: PackSection[];
}

/** Null if nothing is recorded. */
type RenderSection = (content: PackContent, context: PrintContext) => Html | null;

const MAX_TRIGGER_COUNT = 10;
const STYLE = html`<style>
  section {
    margin-top: 14pt;
  }
  section:not(.log),
  tr {
    break-inside: avoid;
  }
  table {
    width: 100%;
    margin-top: 4pt;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4pt 10pt 4pt 0;
    border-bottom: 0.5pt solid var(--line);
    text-align: left;
    vertical-align: top;
  }
  th {
    font-size: 9.5pt;
    white-space: nowrap;
  }
  td.multiline {
    min-width: 64pt;
  }
  .questions li {
    margin-bottom: 6pt;
    padding-bottom: 22pt;
    border-bottom: 0.5pt dotted var(--line);
  }
</style>`;

function renderTable(headings: string[], rows: (string | number)[][]): Html | null {
  if (rows.length === 0) return null;
  const renderCell = (cell: string | number) => html`<td class="multiline">${cell}</td>`;
  const renderRow = (cells: Html[]) =>
    html`<tr>
      ${cells}
    </tr>`;
  return html`<table>
    <thead>
      ${renderRow(headings.map((heading) => html`<th>${heading}</th>`))}
    </thead>
    ${rows.map((row) => renderRow(row.map(renderCell)))}
  </table>`;
}

function renderNumberedList(items: string[] = []): Html | null {
  if (items.length === 0) return null;
  return html`<ol>
    ${renderItems(items)}
  </ol>`;
}

function renderText(text: string): Html | null {
  return text ? html`<p class="multiline">${text}</p>` : null;
}

const renderMedication: RenderSection = ({ medications, period }, { t, formatter }) => {
  const { name, dose, schedule, instructions } = t('printing.columns', { returnObjects: true });
  return renderTable(
    [name, dose, schedule, instructions],
    medications.map((medication) => [
      medication.name,
      medication.dose,
      joinDetails(
        !medication.active && t('health.medication.state.paused'),
        describeSchedule(medication, period.lastDate, t, formatter),
      ),
      medication.instructions,
    ]),
  );
};

const renderAdherence: RenderSection = ({ adherence }, { t }) => {
  const { name, taken, skipped, missed, percent } = t('printing.columns', { returnObjects: true });
  return renderTable(
    [name, taken, skipped, missed, percent],
    adherence.map((row) =>
      row.percent === null
        ? [joinDetails(row.name, t('health.frequency.asNeeded')), row.takenCount, '—', '—', '—']
        : [
            row.name,
            row.takenCount,
            row.skippedCount,
            row.missedCount,
            t('insights.percent', { percent: row.percent }),
          ],
    ),
  );
};

const SECTION_RENDERERS: Record<PackSection, RenderSection> = {
  questions: ({ appointment }) => renderNumberedList(appointment?.questions),
  steps: ({ appointment }) => renderNumberedList(appointment?.steps),
  communication: ({ profile }) => renderText(profile.commNotes),
  allergies: ({ profile }) => renderText(profile.allergies),
  medication: renderMedication,
  adherence: renderAdherence,
  emotions: ({ checkIns, period }, context) =>
    checkIns.length > 0 ? renderEmotionChart(checkIns, period, context) : null,
  triggers: ({ checkIns }, { t }) =>
    renderTable(
      [t('printing.columns.trigger'), t('printing.columns.checkIns')],
      countTriggers(checkIns)
        .slice(0, MAX_TRIGGER_COUNT)
        .map(({ tag, count }) => [
          tag,
          t('printing.pack.share', { count, total: checkIns.length }),
        ]),
    ),
  log: ({ logEntries }, { t, formatter }) =>
    renderTable(
      [t('health.date'), t('printing.columns.entry'), t('health.log.tags')],
      logEntries.map(({ date, text, tags }) => [
        formatter.formatDate(date, 'short'),
        text,
        tags.join(', '),
      ]),
    ),
};

function describeAppointment(
  { title, date, start, place }: Appointment,
  zone: string,
  { formatter }: PrintContext,
): string {
  const time =
    start === null
      ? formatter.formatDate(date, 'full')
      : formatter.formatDateTime(start, zone, 'full');
  return joinDetails(title, time, place);
}

export function renderAppointmentPack(content: PackContent, context: PrintContext): PrintDocument {
  const { t, formatter } = context;
  const { name, appointment, period, zone } = content;
  const title = t('printing.pack.title');
  const subtitle = appointment ? describeAppointment(appointment, zone, context) : title;
  const periodText = t('printing.pack.period', {
    firstDate: formatter.formatDate(period.firstDate, 'medium'),
    lastDate: formatter.formatDate(period.lastDate, 'medium'),
  });
  const renderSection = (section: PackSection) =>
    html`<section class="${section}">
      <h2>${t(`printing.pack.sections.${section}`)}</h2>
      ${SECTION_RENDERERS[section](content, context) ?? renderText(t('printing.pack.nothing'))}
    </section>`;

  return {
    title,
    body: html`${STYLE} ${renderHeader(name || title, subtitle)} ${renderText(periodText)}
    ${content.sections.map(renderSection)}`,
  };
}
