import type { inheritance as english } from '../en/inheritance';
import type { Translation } from '../translation';

export const inheritance: Translation<typeof english> = {
  inherited: {
    from: {
      class: 'De su clase',
      series: 'Del índice de su clase',
      project: 'Del proyecto',
      acquisition: 'De la fecha de adquisición',
    },
    use: {
      class: 'Tomar de la clase: {{value}}',
      series: 'Tomar del índice de la clase: {{value}}',
      project: 'Tomar del proyecto: {{value}}',
      acquisition: 'Tomar el año de adquisición: {{value}}',
    },
    cannotFollow: '«{{blank}}» daría {{value}}, pero no se ofrece mientras su clase fije este dato.',
    assumed: 'Supuesto en su clase. Toque un estado para asignarlo a este bien.',
  },
  partialDate: {
    open: 'Solo año o mes',
    noMonth: 'Se desconoce',
  },
  member: {
    title: 'En el proyecto',
    list: 'Bienes',
    searchClasses: 'Buscar una clase',
    noClassMatches: 'Ninguna clase tiene ese nombre.',
    whyExcluded: 'Motivo de la exclusión',
    costs: 'Costo de una unidad',
    newValueFirst: 'Si se indica, su clase lo usa en lugar de cualquier costo.',
    bookValue: 'De todo el renglón. Se imprime y no interviene en ningún valor.',
    terms: 'Definido en el proyecto',
    byClass: 'Este bien se valúa por su clase mientras no marque un método.',
    perUnit: 'Los importes son de una unidad.',
    sharedRates: 'Los tipos de cambio se aplican a todo el proyecto.',
    byMethods: 'Desmarque todos los métodos para volver a valuarlo por su clase.',
  },
  assetLine: {
    value: 'Valor del renglón',
    none: 'Sin valuar',
    working: 'Cómo se valúa',
    byClass: 'Por su clase, {{name}}',
    curve: 'Depreciación: {{curve}}',
    unitValue: 'Valor de una unidad',
    product: '{{unit}} × {{quantity}}',
    rounded: '{{product}}, redondeado al múltiplo de {{step}}',
    uncounted: '{{sighting}}: fuera de todos los totales',
    question: 'Hay una pregunta por responder',
  },
};
