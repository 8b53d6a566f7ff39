import { withAsset } from '../../src/core/edits';
import { blankOf } from '../../src/core/fields/field';
import { asComplete } from '../../src/core/lifecycle';
import { withHistory } from '../../src/core/merging/history';
import { withClass } from '../../src/core/projects/classEdits';
import { withChangedAssets, withoutAssets } from '../../src/core/projects/edits';
import { withMovedIn } from '../../src/core/projects/moveIn';
import {
  CLASS_FIELDS,
  CURVE_PARAM_FIELDS,
  PROJECT_FIELDS,
  SERIES_FIELDS,
  type Project,
} from '../../src/core/projects/project';
import type { Valuation } from '../../src/core/valuation';
import { withSplit } from '../../src/core/visit/split';
import { gridsOfText } from '../../src/documents/tables/grid/readGrids';
import { planImport } from '../../src/documents/tables/register/import/planImport';
import { readRegister } from '../../src/documents/tables/register/readRegister';
import { localeFor } from '../../src/locales/locale';
import { sampleProject } from '../samples/project';
import { sampleValuation } from '../samples/valuations';
import { DOLLAR, KEPT_SIGNER, withTexts } from './keptValuations';

const NOW = { today: '2026-11-02', instant: '2026-11-02T18:00:00.000Z' };

export const KEPT_REGISTER = `Clave;Descripción;Clase;Serie;Año;Estado;Valor de reposición nuevo;Proveedor
007;Rectificadora;Machinery;X-17;2018;Bueno;410000;Aceros del Ejemplo
008;Taladro radial;Machinery;;2014;Regular;185000;
`;

const withChange = (place: number, change: (own: Valuation) => Valuation) => (project: Project) =>
  withChangedAssets(project, [`${project.id}-${place}`], change);

/** A signed project that has been through a register, a visit, a split and a deletion. */
export function keptProject(): Project {
  let ids = 0;
  const newId = () => `kept-${++ids}`;
  const register = readRegister(gridsOfText(KEPT_REGISTER), { valuationYear: 2026, decimalSep: ',' });
  const photo = { id: 'kept-photo', localUri: 'photos/kept-photo.jpg', caption: 'Placa de datos' };
  const dollarPrices = {
    ...blankOf(SERIES_FIELDS),
    id: 'dollar-prices',
    currency: 'USD',
    yearlyPercent: 2.5,
  };

  const edits: ((project: Project) => Project)[] = [
    (project) => ({
      ...withTexts(PROJECT_FIELDS, project),
      validity: 'P6M',
      omittedAnnexes: ['workings'],
      exchangeRates: [DOLLAR],
      indexSeries: [...project.indexSeries, withTexts(SERIES_FIELDS, dollarPrices)],
    }),
    (project) =>
      withClass(project, 'plant', {
        ...withTexts(CLASS_FIELDS, project.classes[1]!),
        depreciationParams: { ...blankOf(CURVE_PARAM_FIELDS), formula: 'published', heideckeState: 2.5 },
        condition: 3,
        functionalPercent: 10,
        economicPercent: 5,
        orderlyPercent: 60,
        forcedPercent: 40,
      }),
    (project) =>
      planImport(project, register, { addsRest: true, keptColumns: [7] }, localeFor('es', ','), newId).result(
        NOW,
      ),
    (project) => withMovedIn(project, [sampleValuation(5, { comparables: 6 })], 'vehicles'),
    withChange(1, (own) => ({ ...withAsset(own, { acquisitionDate: '2019' }), photos: [photo] })),
    withChange(2, (own) => ({ ...own, sighting: 'excluded', exclusionReason: 'Arrendado' })),
    withChange(3, (own) => ({ ...own, inRegister: false })),
    withChange(4, (own) => ({ ...own, sighting: 'unchecked', bookValue: { typed: 'n/d' } })),
    withChange(5, (own) => ({ ...own, quantity: 24 })),
    (project) =>
      withSplit(
        project,
        `${project.id}-5`,
        [{ sighting: 'missing', condition: null, quantity: 1 }],
        newId,
        NOW,
      ),
    withChange(6, (own) => ({ ...own, quantity: 2 })),
    (project) =>
      withSplit(project, `${project.id}-6`, [{ sighting: 'found', condition: 4, quantity: 1 }], newId, NOW),
    (project) => withoutAssets(project, [`${project.id}-6`]),
  ];
  const edited = edits.reduce(
    (before, edit, i) => withHistory(before, edit(before), `stamp${i % 2}`),
    sampleProject(8),
  );
  return asComplete(edited, KEPT_SIGNER, '2026-11-03');
}
