import { blankOf, type Field } from '../../../core/fields/field';
import type { Working } from '../../../core/formulas/working';
import { BLANK_PARAMS } from '../../../core/lifecycle';
import {
  curveFor,
  CURVES,
  DEPRECIATIONS,
  NAMESAKES,
  type CurveId,
  type Depreciation,
} from '../../../core/methods/curves';
import type { Method } from '../../../core/methods/method';
import {
  classMethodOf,
  lineOf,
  resolvedOf,
  type AssetLine,
  type LineSource,
} from '../../../core/projects/assetLine';
import { allAssets } from '../../../core/projects/assetList';
import { blankAsset } from '../../../core/projects/edits';
import { CLASS_FIELDS, CURVE_PARAM_FIELDS, curveOfClass, type Project } from '../../../core/projects/project';
import { costInputsOf } from '../../../core/projects/resolve';
import type { Valuation } from '../../../core/valuation';
import type { Locale } from '../../../locales/locale';
import { constantLister, type ConstantGroup } from '../../constantsInUse';

/** Its class's, unless the asset sets that method to another formula. */
export function curveOfAsset({ terms, own }: AssetLine): CurveId | null {
  const method = terms.assetClass.depreciation as keyof typeof NAMESAKES;
  return own.params[method] === BLANK_PARAMS[method]
    ? curveOfClass(terms.assetClass)
    : curveFor(method, costInputsOf(terms, own).params);
}

/** The curves that the reader can choose: the standard ones, and the published ones that the project uses. */
export function curvesOnOffer(project: Project): CurveId[] {
  const offered = new Set([
    ...DEPRECIATIONS,
    ...project.classes.map(curveOfClass),
    ...allAssets(project.assets).map((asset) => curveOfAsset(lineOf(project, asset))),
  ]);
  return (Object.keys(CURVES) as CurveId[]).filter((curve) => offered.has(curve));
}

export const fieldsOfCurves = (curves: CurveId[]): Field[] =>
  curves.flatMap((curve) => Object.values<Field>(CURVES[curve].fields));

/** The line of a blank asset in a class with this curve. */
export function blankLineBy(curve: CurveId, project: Project): AssetLine {
  const namesake = Object.entries(NAMESAKES).find(([, published]) => published === curve)?.[0];
  const assetClass = {
    ...blankOf(CLASS_FIELDS),
    id: curve,
    depreciation: (namesake ?? curve) as Depreciation,
    depreciationParams: namesake ? { ...blankOf(CURVE_PARAM_FIELDS), formula: 'published' as const } : null,
  };
  const asset = blankAsset('', { instant: project.createdAt, today: project.valuationDate }, project);
  return lineOf({ ...project, classes: [assetClass] }, { ...asset, classId: curve });
}

/** How the app values from a source by a line's curve, with the steps for a rate and for obsolescence always there. */
export function workingFrom(source: LineSource, line: AssetLine, isBoughtUsed = false): Working {
  const { method, valuation } = classMethodOf({ ...line, source }, resolvedOf(line)) as {
    method: Method;
    valuation: Valuation;
  };
  return method.depreciationIn!(valuation, { isConverted: true, isObsolete: true, isBoughtUsed })!.working;
}

/** The constants of these curves, each once, and then those of rounding. No line is an average. */
export function constantsOfCurves(curves: CurveId[], locale: Locale): ConstantGroup[] {
  const { ofCurve, ofRounding } = constantLister(locale);
  return [...curves.flatMap(ofCurve), ...ofRounding(locale.t('projectReport.steps'))];
}
