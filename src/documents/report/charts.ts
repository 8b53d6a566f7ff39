import { PALETTE } from '../../constants/tokens';
import type { MethodId } from '../../core/methods';
import { toDecimals } from '../../core/rounding';
import { boxOf, KEY_CELL, type Chart, type Label, type Line, type Mark } from '../charts/chart';
import { curveChart } from '../charts/curveChart';
import { priceChart } from '../charts/priceChart';
import { valuesChart } from '../charts/valuesChart';
import type { DocumentSubject } from '../facts';
import { html, type Markup } from './html';

const across = (x: number) => `${toDecimals(100 * x, 2)}%`;
const down = (y: number) => toDecimals(y, 2);

const line = ({ from, to, colour, weight }: Line) =>
  html`<line x1="${across(from.x)}" y1="${down(from.y)}" x2="${across(to.x)}" y2="${down(to.y)}" stroke="${PALETTE[colour]}" stroke-width="${weight}" />`;

/** A transform takes no percentage, so an inner svg carries the mark to its place. */
function mark({ x, y, sign }: Mark): Markup {
  const { width, height, radius, degrees, fill, border } = boxOf(sign);
  // A stroke straddles the edge, where a view's border lies inside it.
  const [wide, high] = [width - border, height - border];
  return html`<svg x="${across(x)}" y="${down(y)}" overflow="visible"><rect x="${-wide / 2}" y="${-high / 2}" width="${wide}" height="${high}" rx="${radius}" transform="rotate(${degrees})" fill="${PALETTE[fill]}" stroke="${PALETTE[sign.colour]}" stroke-width="${border}" /></svg>`;
}

const label = ({ x, y, text, anchor, colour, shift = 0, isStrong }: Label) =>
  html`<text x="${across(x)}" y="${down(y)}" dx="${shift}" dy="0.35em" text-anchor="${anchor}" fill="${PALETTE[colour]}" font-weight="${isStrong ? 600 : 400}">${text}</text>`;

const keyEntry = ({ sign, text }: Chart['key'][number]) =>
  html`<span style="display: flex; align-items: center; gap: 3pt"><svg aria-hidden="true" width="${KEY_CELL}" height="${KEY_CELL}" style="flex: none">${mark({ x: 0.5, y: KEY_CELL / 2, sign })}</svg>${text}</span>`;

/** It has no viewBox, so its text and marks keep their size on a narrow screen as on paper. */
function figure(chart: Chart | null): Markup | null {
  if (!chart) return null;
  const { title, measure, alternative, plot, key, note } = chart;
  return html`<figure class="chart" style="break-inside: avoid; margin: 12pt 6pt 8pt; font-size: 8.5pt">
    <figcaption style="margin-bottom: 4pt"><b style="color: ${PALETTE.text}">${title}</b> · ${measure}</figcaption>
    <div style="padding: 0 ${plot.margin.right}px 0 ${plot.margin.left}px">
      <svg role="img" aria-label="${alternative}" width="100%" height="${plot.height}" stroke-linecap="round" style="display: block; overflow: visible">${plot.lines.map(line)}${plot.marks.map(mark)}${plot.labels.map(label)}</svg>
    </div>
    <div style="display: flex; flex-wrap: wrap; column-gap: 12pt; margin-top: 3pt">${key.map(keyEntry)}</div>
    ${note && html`<p style="color: ${PALETTE.subtitle}">${note}</p>`}
  </figure>`;
}

export const priceFigure = ({ valuation, locale }: DocumentSubject, method: MethodId) =>
  figure(priceChart(valuation, method, locale));

export function curveFigure({ valuation, appraisal, locale }: DocumentSubject) {
  const methods = appraisal.pool.map(({ method }) => method);
  return figure(curveChart(valuation, methods, locale));
}

export const valuesFigure = ({ valuation, locale }: DocumentSubject) =>
  figure(valuesChart(valuation, locale));
