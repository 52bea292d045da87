import { fromByteArray } from 'base64-js';

import { PALETTES } from '@/components/theme/palette';
import { checkedFileType } from '@/domain/files/fileType';
import { PAGE_MARGIN, pageSizeOfRegion } from '@/domain/files/pageSize';
import { deviceRegion } from '@/lib/device/deviceLocale';
import { fileContent, type NamedFile } from '@/store/profile/storedFiles';
import { currentFormat } from '@/store/selectors';

export type Markup = { readonly markup: string };
type Part = Markup | string | number | null | undefined | false | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (part === null || part === undefined || part === false) return '';
  return typeof part === 'object'
    ? part.markup
    : String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Whatever is put in stays text, unless it came from `html` itself. */
export const html = (pieces: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: pieces.map((piece, index) => piece + render(parts[index])).join(''),
});

/** Labels and values. A row without a value is left out. */
export const facts = (rows: [string, Part][]) =>
  html`<table class="facts">${rows.map(([label, value]) => value && html`<tr><th>${label}</th><td>${value}</td></tr>`)}</table>`;

/** The last column holds amounts, unless `figures` is off. With 'all', every column but the first does. */
export const grid = (headings: string[], rows: Part[][], figures: boolean | 'all' = true) =>
  html`<table class="${figures === 'all' ? 'allFigures' : figures && 'figures'}"><thead><tr>${headings.map((heading) => html`<th>${heading}</th>`)}</tr></thead>
  <tbody>${rows.map((cells) => html`<tr>${cells.map((cell) => html`<td>${cell}</td>`)}</tr>`)}</tbody></table>`;

/** A row for each figure, with a bar from 0 to 1. It is a border, since printing leaves backgrounds out. */
export const bars = (rows: { label: string; share: number; figure: string }[]) =>
  html`<table class="figures bars">${rows.map(({ label, share, figure }) => html`<tr><td>${label}</td><td><div style="width: ${(100 * share).toFixed(1)}%"></div></td><td>${figure}</td></tr>`)}</table>`;

/** A printed page can't load files, so images go inside it. */
export async function inlineImage(file: NamedFile, kind: 'photo' | 'signature') {
  const content = await fileContent(file);
  return html`<img class="${kind}" alt="" src="data:${checkedFileType(content)};base64,${fromByteArray(content)}" />`;
}

/** The title also names the file, so it holds no personal details. */
export type Printable = { title: string; subtitle: string; body: Markup };

const { ink, muted, line, accent } = PALETTES.light;

const STYLE: Markup = {
  markup: `
  body { margin: 0; font: 10pt/1.4 Helvetica, Roboto, Arial, sans-serif; color: ${ink}; background: white; }
  @media screen { body { margin: 16px; } }
  h1 { margin: 0; font-size: 20pt; color: ${accent}; }
  h2 { margin: 16pt 0 4pt; font-size: 12pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr, .signatures { break-inside: avoid; }
  th, td { padding: 3.5pt 8pt 3.5pt 0; border-bottom: 1px solid ${line}; text-align: left; vertical-align: top; }
  td, p { white-space: pre-wrap; overflow-wrap: anywhere; }
  td:not(:empty) { min-width: 68pt; }
  th, .quiet { color: ${muted}; font-weight: normal; }
  .facts th { width: 34%; }
  .figures td:first-child { white-space: nowrap; }
  .figures tr > :last-child { padding-right: 0; text-align: right; white-space: nowrap; }
  .allFigures tr > :not(:first-child) { padding: 3.5pt 0 3.5pt 8pt; text-align: right; white-space: nowrap; min-width: 0; }
.bars td { padding-top: 1.5pt; padding-bottom: 1.5pt; border: 0; vertical-align: middle; }
.bars td:nth-child(2) { width: 70%; }
.bars div { border-bottom: 7pt solid ${accent}; }
.whole { white-space: nowrap; }
.roomy { min-width: 90pt; }
.photo { max-width: 150pt; max-height: 110pt; }
  .signatures { display: flex; gap: 30pt; margin-top: 20pt; }
  .signatures > div { flex: 1; }
  .signature { display: block; max-width: 100%; height: 56pt; object-fit: contain; object-position: left; }
  .signatures p { margin: 0; padding-top: 3pt; border-top: 1px solid ${ink}; }`,
};

export function pageOf({ title, subtitle, body }: Printable) {
  const { t, locale, day, today } = currentFormat();
  const paper = pageSizeOfRegion(deviceRegion());
  const page = html`<!doctype html><html lang="${locale}"><head><meta charset="utf-8" /><title>${title}</title>
    <style>@page { size: ${paper.width}pt ${paper.height}pt; margin: ${PAGE_MARGIN}pt; }${STYLE}</style></head>
    <body><h1>${title}</h1><p class="quiet">${subtitle}</p>${body}<p class="quiet">${t('export.createdOn', { date: day(today) })}</p></body></html>`;
  return { paper, html: page.markup };
}
