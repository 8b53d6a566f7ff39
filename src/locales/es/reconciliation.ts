import type { reconciliation as english } from '../en/reconciliation';
import type { Translation } from '../translation';

export const reconciliation: Translation<typeof english> = {
  reconciliation: {
    title: 'Conciliación',
    heading: 'Conciliación con la relación de activos fijos',
    step: {
      register: 'Bienes registrados',
      split: 'Más renglones por división',
      missing: 'Menos no localizados',
      excluded: 'Menos excluidos',
      extra: 'Más no registrados',
      unvalued: 'Menos aún sin valuar',
      valued: 'Bienes valuados',
    },
    column: { lines: 'Renglones', units: 'Unidades', withoutCost: 'Renglones sin costo' },
    cost: 'Costo histórico ({{currency}})',
    lines_one: '{{total}} renglón',
    lines_other: '{{total}} renglones',
    withoutCost: '{{total}} sin costo',
    asRecorded: 'Los costos son históricos, sin indexar y por toda la cantidad de cada renglón.',
    currencies: 'Cada moneda se suma por separado y ninguna se convierte.',
    aside_one:
      '{{total}} bien no registrado figura además como no localizado o excluido, por lo que no entra en ninguna fila.',
    aside_other:
      '{{total}} bienes no registrados figuran además como no localizados o excluidos, por lo que no entran en ninguna fila.',
    period: 'Del {{date}} al {{last}}',
    visit: 'El sitio se visitó entre el {{date}} y el {{last}}.',
    visitBy: 'El sitio fue visitado entre el {{date}} y el {{last}} por {{name}}.',
    inspected: {
      none: 'Ninguna parte del valor total consta como inspeccionada.',
      share:
        'Los bienes inspeccionados representan el {{percent}} del valor total: {{value}}, en {{seen}} de {{lines}}.',
      on: 'Se inspeccionaron el {{date}}.',
      between: 'Se inspeccionaron entre el {{date}} y el {{last}}.',
      noDate: 'No consta la fecha de inspección.',
      undated_one: 'No consta la fecha de {{total}} bien.',
      undated_other: 'No consta la fecha de {{total}} bienes.',
    },
    sheet: {
      legend:
        'Estas cifras se calculan con la hoja Bienes, y la hoja Listas nombra cada bien. Un bien no registrado que además figura como no localizado o excluido no entra en ninguna fila.',
      inspectedValue: 'Valor inspeccionado ({{currency}})',
      share: 'Proporción del valor total',
      inspectedLines: 'Renglones valuados que se inspeccionaron',
      first: 'Primer día',
      last: 'Último día',
      undated: 'Renglones inspeccionados sin fecha',
      balance: 'Cálculo: saldo del costo tras cada paso',
      checks: 'Comprobaciones, que deben dar 0',
      difference: 'Unidades que los pasos no explican',
      otherCurrency: 'Costos en una moneda sin columna aquí',
      unlisted: 'Entradas que no caben en la hoja Listas',
      lists: 'Listas',
      listsLegend:
        'Bienes no localizados, excluidos, no registrados y sin valuar. Las listas se calculan con la hoja Bienes; haga allí cualquier cambio.',
      list: 'Lista',
      lineCost: 'Costo histórico del renglón',
      costCurrency: 'Moneda del costo',
      isPart: 'Dividido de otro renglón (1 = sí)',
      inspectedOn: 'Inspeccionado el',
      listKey: 'Orden en las listas',
      extraKey: 'Orden si no está registrado',
      assetRow: 'Fila de su bien',
    },
  },
};
