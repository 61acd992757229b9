import type { Language, PictureRef } from '@steady/domain/fields';
import type { TFunction } from 'i18next';
import { PAGE_MARGIN_PT } from '../../../device/printer/types';
import type { Formatter } from '../../../i18n/formatter';
import { PALETTES } from '../../../ui/theme/palettes';
import { html, type Html } from './html';

/** In the document's language, which can differ from the app's. */
export interface PrintContext {
  t: TFunction;
  formatter: Formatter;
  /** A data URI. Null if the picture is not on this device. */
  loadPicture: (picture: PictureRef) => Promise<string | null>;
}

export interface PrintDocument {
  title: string;
  body: Html;
}

/** Inside an `img`, an SVG can run no script and load nothing. */
export async function renderPicture(
  picture: PictureRef | null,
  { loadPicture }: PrintContext,
): Promise<Html | null> {
  const dataUri = picture && (await loadPicture(picture));
  return dataUri ? html`<img alt="" src="${dataUri}" />` : null;
}

export function renderHeader(title: string, subtitle: string, picture?: Html | null): Html {
  return html`<header>
    ${picture}
    <div>
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </div>
  </header>`;
}

export function renderItems(items: string[]): Html[] {
  return items.map((item) => html`<li>${item}</li>`);
}

/** `fonts` holds each font file in base 64. */
export function renderPage(
  { title, body }: PrintDocument,
  language: Language,
  fonts: { regular: string; bold: string },
): string {
  const { foreground, mutedForeground, line, primary } = PALETTES.light;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        <style>
          @font-face {
            font-family: Atkinson;
            font-display: swap;
            src: url(data:font/ttf;base64,${fonts.regular});
          }
          @font-face {
            font-family: Atkinson;
            font-display: swap;
            font-weight: 700;
            src: url(data:font/ttf;base64,${fonts.bold});
          }
          @page {
            margin: ${PAGE_MARGIN_PT}pt;
          }
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            --line: ${line};
            --primary: ${primary};
            color: ${foreground};
            font:
              11pt/1.35 Atkinson,
              sans-serif;
            overflow-wrap: anywhere;
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
          }
          header {
            display: flex;
            align-items: center;
            gap: 14pt;
            margin-bottom: 14pt;
            padding-bottom: 10pt;
            border-bottom: 2pt solid var(--primary);
          }
          header img {
            width: 64pt;
            height: 64pt;
          }
          header p {
            color: ${mutedForeground};
            font-size: 13pt;
          }
          h1 {
            font-size: 24pt;
            line-height: 1.2;
          }
          h2 {
            margin-bottom: 0.25em;
            color: var(--primary);
            font-size: 1.15em;
            break-after: avoid;
          }
          ul,
          ol {
            padding-left: 1.5em;
          }
          img {
            flex: none;
            object-fit: contain;
            border-radius: 6pt;
          }
          .multiline {
            white-space: pre-line;
          }
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
