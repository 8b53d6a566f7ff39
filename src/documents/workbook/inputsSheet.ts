import { actualAge, depreciationAge, yearMadeRule, yearOf } from '../../core/age';
import { CAIRES_SCORES, CONDITIONS, HEIDECKE_STATES, OBSOLESCENCE_FACTORS } from '../../core/choices';
import { obsolescenceOf } from '../../core/methods/curves/mexicano';
import { heideckeStateOf } from '../../core/methods/curves/rossHeidecke';
import { subjectFigure } from '../../core/methods/regression';
import { usable } from '../../core/reasons';
import { capitalised, describeRange } from '../../locales/describeReason';
import { conditionName, maintenanceName, workloadName } from '../../locales/names';
import type { DocumentSubject } from '../facts';
import type { ConstantNames } from './constantsSheet';
import { lookUp, oneOf, onlyIf, within } from './formulas';
import { Grid, headerCells, inputCell, spanningCell, textCell } from './grid';
import { inputRows } from './inputRows';

/** Days from 30 December 1899, where spreadsheets start counting, to 1 January 1970. */
const EPOCH_SERIAL = 25_569;
const DAY_MS = 86_400_000;

/** Each input stands beside the figure used, which is a dash when the input is blank or out of range. */
export function inputsSheet({ valuation, locale }: DocumentSubject, constants: ConstantNames) {
  const { t } = locale;
  const { asset, params, valuationDate } = valuation;
  const grid = new Grid(t('methods.inputs'), [34, 24, 24, 58]);
  const { row, figure, percentage, choice, flag, following } = inputRows(grid, locale);
  grid.add(spanningCell(grid.title, 'title'));
  grid.add(spanningCell(`${t('workbook.legend')} ${t('workbook.inputsLegend')}`, 'quiet'));
  grid.frozenRows = grid.add(
    ...headerCells([
      `${t('field.currency')}: ${valuation.currency}`,
      t('workbook.entered'),
      t('workbook.used'),
    ]),
    textCell(t('workbook.remark'), 'header'),
  );

  const valuationYear = row(() => ({
    label: t('field.valuationDate'),
    name: t('workbook.valuationYear'),
    entered: inputCell(Date.parse(valuationDate) / DAY_MS + EPOCH_SERIAL, 'date'),
    formulaFor: (cell) => onlyIf(`ISNUMBER(${cell})`, `YEAR(${cell})`),
    found: yearOf(valuationDate),
    remark: t('workbook.valuationYear'),
  }));
  const yearMade = row(() => {
    const latest = valuationYear().ref;
    return {
      label: t('field.yearMade'),
      entered: inputCell(asset.yearMade),
      formulaFor: (cell) => within('yearMade', cell, `${cell}<=${latest}`, `MOD(N(${cell}),1)=0`),
      found: usable(asset.yearMade, 'yearMade', yearMadeRule(valuationDate)),
      remark: capitalised(describeRange('yearMade', locale)),
    };
  });
  const realAge = row(() => {
    const [now, made] = [valuationYear().ref, yearMade().ref];
    return {
      label: t('workbook.actualAge'),
      entered: textCell(''),
      formulaFor: () => onlyIf(`COUNT(${now},${made})=2`, `${now}-${made}`),
      found: actualAge(valuation),
      remark: '',
    };
  });
  const ageFound = depreciationAge(valuation);
  const age = following(() => realAge().ref, {
    label: t('workbook.depreciationAge'),
    entered: inputCell(valuation.effectiveAgeYears),
    formulaFor: (cell) => within('effectiveAgeYears', cell),
    found: ageFound,
    remark: t('workbook.effectiveAgeRemark'),
  });
  const condition = choice(t('field.condition'), asset.condition, CONDITIONS, conditionName);
  const assetUsage = figure('usageValue', asset.usageValue, 'grouped', t(`unit.${asset.usageUnit}`));
  const obsolescenceOfAge = () => {
    const table = constants.obsolescenceByAge;
    const band = `MAX(1,SUMPRODUCT(--(INDEX(${table},0,1)<${age().ref})))`;
    return onlyIf(`ISNUMBER(${age().ref})`, `INDEX(${table},${band},2)`);
  };

  const inputs = {
    age,
    condition,
    replacementValue: figure('replacementValue', valuation.replacementValue, 'money'),
    usefulLifeYears: figure('usefulLifeYears', asset.usefulLifeYears, 'figure', t('unit.years')),
    salvagePercent: percentage('salvagePercent', valuation.salvagePercent),
    interestPercent: percentage('interestPercent', params.mars.interestPercent),
    historicalCost: figure('historicalCost', params.indexation.historicalCost, 'money'),
    acquisitionIndex: figure('acquisitionIndex', params.indexation.acquisitionIndex),
    currentIndex: figure('currentIndex', params.indexation.currentIndex),
    adoptedValue: figure('adoptedValue', valuation.adopted?.value ?? null, 'money'),
    maintenance: choice(t('field.maintenance'), params.helio.maintenance, CAIRES_SCORES, maintenanceName),
    workload: choice(t('field.workload'), params.helio.workload, CAIRES_SCORES, workloadName),
    isByHand: flag(t('workbook.useManualChoice'), valuation.override !== null),
    isRounded: flag(t('workbook.autoRounding'), valuation.roundingMode === 'auto'),
    heideckeState: following(() => lookUp(condition().ref, constants.heideckeStateOfCondition), {
      label: t('field.heideckeState'),
      entered: inputCell(params.ross.heideckeState),
      formulaFor: (cell) => oneOf(HEIDECKE_STATES, cell),
      found: heideckeStateOf(params, asset.condition),
      remark: t('workbook.blankForCondition'),
    }),
    obsolescence: following(obsolescenceOfAge, {
      label: t('field.obsolescence'),
      entered: inputCell(params.mex.obsolescence),
      formulaFor: (cell) => oneOf(OBSOLESCENCE_FACTORS, cell),
      found: typeof ageFound === 'number' ? obsolescenceOf(params, ageFound) : params.mex.obsolescence,
      remark: t('workbook.blankForAge'),
    }),
    subject: {
      ageYears: following(() => realAge().ref, {
        label: t('field.subjectAgeYears'),
        entered: inputCell(params.regression.subjectAgeYears),
        formulaFor: (cell) => within('subjectAgeYears', cell),
        found: subjectFigure(valuation, 'ageYears'),
        remark: t('workbook.blankForActualAge'),
      }),
      usage: following(() => assetUsage().ref, {
        label: t('field.subjectUsage'),
        entered: inputCell(params.regression.subjectUsage, 'grouped'),
        formulaFor: (cell) => within('subjectUsage', cell),
        found: subjectFigure(valuation, 'usage'),
        remark: t('workbook.blankForAssetUsage'),
      }),
      extraVar: figure('subjectExtraVar', params.regression.subjectExtraVar),
    },
  };
  return { grid, inputs };
}

/** What each calculating sheet is built from. */
export interface WorkbookContext extends DocumentSubject {
  constants: ConstantNames;
  inputs: ReturnType<typeof inputsSheet>['inputs'];
}
