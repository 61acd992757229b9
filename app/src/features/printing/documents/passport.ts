import type { PictureRef } from '@steady/domain/fields';
import type { DetailSection } from '@steady/domain/profile/support-details';
import { joinDetails } from '../../../i18n/join-details';
import { PALETTES } from '../../../ui/theme/palettes';
import { html, type Html } from './html';
import {
  renderHeader,
  renderItems,
  renderPicture,
  type PrintContext,
  type PrintDocument,
} from './page';
import { layOutPassport } from './passport-layout';

interface Passport {
  name: string;
  pronouns: string;
  picture: PictureRef | null;
  sections: DetailSection[];
}

const STYLE = html`<style>
  main {
    display: flex;
    gap: 12pt;
  }
  main > div {
    flex: 1;
  }
  section {
    margin-bottom: 0.8em;
    padding: 0.8em 0.9em;
    border: 1pt solid var(--line);
    border-radius: 12pt;
    break-inside: avoid;
  }
  .allergies {
    --primary: ${PALETTES.light.help};
    border: 2pt solid var(--primary);
  }
</style>`;

function renderSection({ field, lines }: DetailSection, { t }: PrintContext): Html {
  const content =
    lines.length > 1
      ? html`<ul>
          ${renderItems(lines)}
        </ul>`
      : html`<p class="multiline">${lines}</p>`;
  return html`<section class="${field}">
    <h2>${t(`profile.fields.${field}`)}</h2>
    ${content}
  </section>`;
}

export async function renderPassport(
  { name, pronouns, picture, sections }: Passport,
  context: PrintContext,
): Promise<PrintDocument> {
  const { t } = context;
  const title = t('printing.passport.title');
  const { fontSizePt, columns } = layOutPassport(sections);
  const subtitle = joinDetails(pronouns, t('printing.passport.request'));
  const renderColumn = (column: DetailSection[]) =>
    html`<div>${column.map((section) => renderSection(section, context))}</div>`;
  return {
    title,
    body: html`${STYLE}
      ${renderHeader(name || title, subtitle, await renderPicture(picture, context))}
      <main style="font-size: ${fontSizePt}pt">${columns.map(renderColumn)}</main>`,
  };
}
