import { blendColors, resolveCardColor } from '@steady/domain/cards/card-colors';
import type { Card } from '@steady/domain/cards/starter-cards';
import { groupBy } from '@steady/domain/group-by';
import { html, type Html } from './html';
import { renderPicture, type PrintContext, type PrintDocument } from './page';

/** Each size fills whole rows of both A4 and Letter. */
const CARD_LAYOUTS = {
  small: { columnCount: 4, heightPt: 128, fontSizePt: 13 },
  medium: { columnCount: 3, heightPt: 162, fontSizePt: 17 },
  large: { columnCount: 2, heightPt: 218, fontSizePt: 23 },
};
export type CardSize = keyof typeof CARD_LAYOUTS;
export const CARD_SIZES = Object.keys(CARD_LAYOUTS) as CardSize[];

const TINT_OPACITY = 0.25;
/** Longer text takes smaller type and a smaller picture. */
const MAX_SHORT_TEXT_LENGTH = 32;

const STYLE = html`<style>
  .row {
    display: flex;
    break-inside: avoid;
  }
  .cell {
    display: flex;
    padding: 5pt;
    border: 0.5pt dashed var(--line);
  }
  .card {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 0.4em;
    padding: 0.4em;
    border: 1pt solid var(--line);
    border-radius: 12pt;
    font-weight: 700;
    line-height: 1.15;
    text-align: center;
  }
  .card img {
    width: 4.4em;
    height: 4.4em;
  }
  .long {
    font-size: 0.65em;
  }
</style>`;

export async function renderCardSheet(
  cards: Card[],
  size: CardSize,
  context: PrintContext,
): Promise<PrintDocument> {
  const { columnCount, heightPt, fontSizePt } = CARD_LAYOUTS[size];

  async function renderCard({ text, color, picture }: Card): Promise<Html> {
    const tint = blendColors(resolveCardColor(color), '#ffffff', TINT_OPACITY);
    const classNames = text.length > MAX_SHORT_TEXT_LENGTH ? 'card long' : 'card';
    return html`<div class="cell" style="width: ${100 / columnCount}%; min-height: ${heightPt}pt">
      <div class="${classNames}" style="background: ${tint}">
        ${await renderPicture(picture, context)}
        <p>${text}</p>
      </div>
    </div>`;
  }

  const cells = await Promise.all(cards.map(renderCard));
  const rows = [
    ...groupBy(cells.entries(), ([index]) => Math.floor(index / columnCount)).values(),
  ].map((row) => html`<div class="row">${row.map(([, cell]) => cell)}</div>`);
  return {
    title: context.t('printing.cards.title'),
    body: html`${STYLE}
      <main style="font-size: ${fontSizePt}pt">${rows}</main>`,
  };
}
