import { lineOf } from '../../../core/projects/assetLine';
import { allAssets } from '../../../core/projects/assetList';
import { costCurrencyOf, LISTS, recordedCostOf, type ListName } from '../../../core/projects/reconciliation';
import type { Valuation } from '../../../core/valuation';
import { describeReason } from '../../../locales/describeReason';
import { DASH, shown } from '../../../locales/printNumber';
import { standingIn, taggedTitle, type ProjectSubject } from '../../projectFacts';
import { compactTable, figureColumn, textColumn, type Column, type Markup } from '../html';
import { headedTable } from './headedTable';
import { detailsOf } from './scheduleEntry';

type AssetColumn = [column: Column, cellOf: (asset: Valuation) => string];

/** The lists of assets that were not found, are excluded, are not in the register, or have no value. */
export function exceptionBlocks(subject: ProjectSubject): Markup[] {
  const { project, locale } = subject;
  const { t, print } = locale;
  const described = (asset: Valuation) =>
    [taggedTitle(asset, locale), detailsOf(asset, locale)].filter(Boolean).join(' · ');

  function costOf(asset: Valuation) {
    const cost = recordedCostOf(asset);
    return cost === null ? '' : `${costCurrencyOf(lineOf(project, asset))} ${print.cents(cost)}`;
  }

  function list(name: ListName, ...more: AssetColumn[]) {
    const assets = allAssets(project.assets).filter((asset) => LISTS[name](lineOf(project, asset)));
    const usual: AssetColumn[] = [
      [textColumn(t('report.asset')), described],
      ...more,
      [figureColumn(t('field.quantity')), ({ quantity }) => shown(quantity ?? 1, print.asRead)],
      [figureColumn(t('field.historicalCost')), costOf],
      [
        figureColumn(`${t('field.bookValue')} (${project.currency})`),
        ({ bookValue }) => shown(bookValue, print.cents),
      ],
    ];
    const columns = usual.filter(([, cellOf]) => assets.some(cellOf));
    return headedTable(
      `${t(`projectReport.list.${name}`)} (${print.money(assets.length)})`,
      compactTable(
        columns.map(([column]) => column),
        assets.map((asset) => columns.map(([, cellOf]) => cellOf(asset) || DASH)),
      ),
      t(`projectReport.listHint.${name}`),
    );
  }

  // Unvalued assets have few reasons between them, and wording one is slow.
  const sentences: Record<string, string> = {};
  function whyUnvalued(asset: Valuation) {
    const why = lineOf(project, asset).reason!;
    return (sentences[JSON.stringify(why)] ??= describeReason(why, locale));
  }

  const reason = textColumn(t('field.reason'));
  return [
    ...list('missing'),
    ...list('excluded', [reason, (asset) => asset.exclusionReason.trim()]),
    ...list('unregistered', [figureColumn(t('projectReport.standing')), standingIn(subject)]),
    ...list('unvalued', [reason, whyUnvalued]),
  ];
}
