import { input } from '../../../core/formulas/expression';
import { isCounted, lineOf, type LineSource } from '../../../core/projects/assetLine';
import { resolveAsset } from '../../../core/projects/resolve';
import { VALUATION_FIELDS } from '../../../core/valuation';
import { className } from '../../../locales/describeProject';
import { describeReason } from '../../../locales/describeReason';
import type { Locale } from '../../../locales/locale';
import { reportTitle } from '../../facts';
import { belowLimit, firstOf, onlyIf, quoted } from '../formulas';
import { inCents, roundingOf, shareOf } from '../rounding';
import {
  isAnyOf,
  isFrom,
  onlyWhere,
  ownKey,
  type AssetColumn,
  type AssetRow,
  type AssetsContext,
  type RowTest,
} from './assetRow';
import { curveOfAsset } from './curves';
import { lackColumn } from './lackColumn';
import { listKeyColumns } from './listsSheet';
import { ownColumns } from './ownColumns';
import type { Places } from './places';
import { reconciliationColumns, visitColumns } from './reconciliationColumns';
import { assetsInOrder } from './rowOrder';
import { usedColumn } from './rowFormulas';
import { stepColumns } from './stepColumns';
import { enteredColumn, numberColumn, Table } from './table';
import { usedColumns } from './usedColumns';

const LIQUIDATIONS = ['orderly', 'forced'] as const;

function identityColumns({ locale, assets, classes }: AssetsContext): AssetColumn[] {
  const { t } = locale;
  const { quantity, sighting } = VALUATION_FIELDS;
  return [
    numberColumn(t('projectWorkbook.number'), ({ number }) => number),
    { key: 'tag', heading: t('field.tag'), format: 'text', width: 15, value: ({ own }) => own.tag },
    {
      key: 'title',
      heading: t('field.description'),
      format: 'text',
      width: 36,
      value: ({ own }) => reportTitle({ valuation: own, locale }),
    },
    {
      key: 'class',
      heading: t('field.classId'),
      format: 'text',
      width: 22,
      formula: () =>
        `IFERROR(${classes.at('name', assets.cell('classRow'))},${quoted(className(null, locale))})`,
      value: ({ terms }) => className(terms.assetClass, locale),
    },
    {
      key: 'location',
      heading: t('field.location'),
      format: 'text',
      width: 18,
      value: ({ own }) => own.asset.location,
    },
    {
      key: 'sighting',
      heading: t('field.sighting'),
      format: 'text',
      look: 'input',
      width: 20,
      options: sighting.options.map((option) => t(`sighting.${option}`)),
      value: ({ own }) => t(`sighting.${own.sighting}`),
    },
    {
      ...enteredColumn(quantity, ({ own }: AssetRow) => own.quantity ?? 1, locale),
      key: ownKey(quantity.key),
      width: 12,
    },
  ];
}

/** The line and its liquidation values. They are empty for an asset outside the totals, so each column adds up. */
function lineColumns(context: AssetsContext): AssetColumn[] {
  const { project, locale, inputs, constants, assets } = context;
  const { cell } = assets;
  const inTotal: RowTest = { formula: () => `${cell('counted')}=1`, holds: ({ own }) => isCounted(own) };
  function rounded(figure: string) {
    const { step, to } = roundingOf(figure, inputs.isAutomatic, constants);
    return to(step);
  }
  const line: AssetColumn = {
    key: 'value',
    heading: `${locale.t('step.value')} (${project.currency})`,
    format: 'money',
    look: 'amount',
    formula() {
      const factors = [cell('unitValue'), cell('quantity')];
      const whole = factors.join('*');
      const isAdopted = isFrom(['adopted'], context).formula();
      return onlyIf(
        `COUNT(${factors})=2`,
        onlyIf(belowLimit(whole), `IF(${isAdopted},${inCents(whole, constants)},${rounded(whole)})`),
      );
    },
    value: ({ value }) => value,
  };
  const shares = LIQUIDATIONS.map((kind): AssetColumn => ({
    key: `${kind}Value`,
    heading: `${locale.t(`field.${kind}Percent`)} (${project.currency})`,
    format: 'money',
    formula() {
      const [value, share] = [cell('value'), cell(`${kind}Percent`)];
      return onlyIf(`COUNT(${value},${share})=2`, shareOf(value, share, rounded(`${value}*${share}`)));
    },
    value: (row) => row[`${kind}Value`],
  }));
  return [line, ...shares].map((column) => onlyWhere(inTotal, column));
}

/** The first source that the asset has, usable or not. */
function sourceColumn({ locale: { t }, assets: { cell }, costLines }: AssetsContext): AssetColumn {
  const isFilled = (key: string) => `NOT(ISBLANK(${cell(ownKey(key))}))`;
  return {
    key: 'source',
    heading: t('projectWorkbook.valuedFrom'),
    format: 'text',
    width: 19,
    formula() {
      const tests: [LineSource, string | undefined][] = [
        ['adopted', isFilled('adopted')],
        ['methods', isFilled('methods')],
        ['newValue', isFilled('replacementValue')],
        ['costLines', costLines && `COUNTIF(${costLines.range('number')},${cell('number')})>0`],
        ['indexedCost', isFilled('historicalCost')],
      ];
      return firstOf(
        tests.flatMap(([source, test]) => (test ? [[test, quoted(t(`lineSource.${source}`))]] : [])),
      );
    },
    value: ({ source }) => source && t(`lineSource.${source}`),
  };
}

const remarkOn = ({ own, source, reason }: AssetRow, locale: Locale) =>
  [
    own.sighting === 'excluded' && own.exclusionReason,
    (source === 'methods' || source === 'adopted') &&
      (reason ? describeReason(reason, locale) : locale.t('projectWorkbook.entersAsInput')),
    own.adopted?.reason,
  ]
    .filter(Boolean)
    .join(' · ');

/** What the totals and the look-ups go by. */
function keyColumns(
  places: Places,
  { locale: { t }, assets: { cell }, classes }: AssetsContext,
): AssetColumn[] {
  return [
    {
      key: 'counted',
      heading: t('projectWorkbook.inTotal'),
      opens: t('projectWorkbook.working'),
      look: 'quiet',
      formula: () => `IF(${isAnyOf(cell('sighting'), [t('sighting.missing'), t('sighting.excluded')])},0,1)`,
      value: ({ own }) => Number(isCounted(own)),
    },
    {
      key: 'place',
      heading: t('projectWorkbook.placeNumber'),
      look: 'quiet',
      value: ({ own }) => places.numberOf(own),
    },
    {
      key: 'classRow',
      heading: t('projectWorkbook.classRow'),
      look: 'quiet',
      formula: () => classes.positionOf(cell(ownKey('class'))),
      value: (_, beside) => beside(ownKey('class')),
    },
  ];
}

/** A row for each asset: its line of the schedule, then what it has of its own, then the working. */
export function assetsSheet(places: Places, sheets: Omit<AssetsContext, 'assets'>): Table<AssetRow> {
  const { project, locale, inputs, taken } = sheets;
  const { t } = locale;
  const all = assetsInOrder(project);
  function rowAt(index: number): AssetRow {
    const line = lineOf(project, all[index]!);
    return {
      ...line,
      number: index + 1,
      resolved: resolveAsset(line.terms, line.own),
      curve: curveOfAsset(line),
    };
  }
  const assets = new Table(t('projectWorkbook.assets'), all.length, rowAt, taken);
  const context = { ...sheets, assets };
  assets.add(
    ...identityColumns(context),
    ...lineColumns(context),
    sourceColumn(context),
    lackColumn(context),
    {
      key: 'remark',
      heading: t('workbook.remark'),
      format: 'text',
      look: 'quiet',
      width: 44,
      value: (row) => remarkOn(row, locale),
    },
    enteredColumn(VALUATION_FIELDS.bookValue, ({ own }) => own.bookValue, locale),
    ...visitColumns(context),
    ...ownColumns(context),
    ...keyColumns(places, context),
    ...usedColumns(context),
    ...stepColumns(context),
    usedColumn(input(VALUATION_FIELDS.quantity, { otherwise: 1 }), context),
    ...LIQUIDATIONS.map((kind) =>
      usedColumn(input(VALUATION_FIELDS[`${kind}Percent`]), context, () => inputs[`${kind}Percent`]),
    ),
    ...reconciliationColumns(context),
    ...listKeyColumns(context),
  );
  return assets.finish(t('projectWorkbook.assetsLegend'), 'title', 'lack');
}
