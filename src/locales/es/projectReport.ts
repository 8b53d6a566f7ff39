import type { projectReport as english } from '../en/projectReport';
import type { Translation } from '../translation';

export const projectReport: Translation<typeof english> = {
  ofMany: {
    standardText: {
      scopeOfWork:
        'El trabajo consistió en identificar los bienes de la relación, revisar la información de este informe y estimar su valor a la fecha del avalúo. Salvo que se indique, no incluyó pruebas, desarme, auditoría de los costos registrados ni verificación de propiedad o gravámenes.',
      depreciatedReplacementCostDefinition:
        'El costo, a la fecha del avalúo, de bienes nuevos equivalentes, menos el valor perdido por edad, desgaste y obsolescencia.',
      orderlyLiquidationDefinition:
        'El importe probable, antes de gastos de venta, si el propietario debe vender los bienes como están y donde están, con un plazo razonable para hallar compradores.',
      forcedLiquidationDefinition:
        'El importe probable, antes de gastos de venta, si el propietario debe vender los bienes de inmediato, como están y donde están, por ejemplo en una subasta.',
      incomeNotUsed: 'No se atribuyeron ingresos a los bienes, ni por separado ni en conjunto.',
      certification:
        'No tengo interés en ninguno de los bienes ni preveo tenerlo.\nMis honorarios no dependen de los valores informados.',
    },
    inspected: {
      not: 'Los bienes no fueron inspeccionados.',
      plainly: 'Se realizó una visita al sitio.',
      on: 'Se realizó una visita al sitio el {{date}}.',
      by: 'La visita al sitio fue realizada por {{name}}.',
      byOn: 'La visita al sitio fue realizada el {{date}} por {{name}}.',
    },
  },
  assetsSeen: {
    tally: '{{seen}} de {{all}}',
    label: 'Bienes inspeccionados',
    all: 'Todos los bienes de la relación fueron inspeccionados.',
    some: 'Bienes de la relación que fueron inspeccionados: {{seen}} de {{all}}. Los demás se señalan como no inspeccionados; su existencia y su estado son supuestos.',
    none: 'Ningún bien de la relación consta como inspeccionado. Su existencia y su estado son supuestos.',
  },
  projectReport: {
    progress: 'Avance del informe',
    totalValue: 'Valor total',
    noTotal: 'Ningún bien tiene valor todavía.',
    noShare: 'Algunos bienes no tienen porcentaje para esta liquidación, por lo que no hay total.',
    lacks_one: 'A este total le falta {{total}} bien, aún sin valuar.',
    lacks_other: 'A este total le faltan {{total}} bienes, aún sin valuar.',
    assets: 'Bienes',
    outside: 'Fuera del total',
    summary: 'Resumen',
    byClass: 'Por clase ({{currency}})',
    byPlace: 'Por ubicación ({{currency}})',
    noPlace: 'Sin ubicación',
    costNew: 'Costo nuevo',
    lackingHint:
      'Los bienes que faltan en una suma aún no tienen valor. Se enumeran después de la conciliación.',
    partial: 'No todos los bienes tienen esta cifra; la suma abarca solo los que la tienen.',
    method: 'Método y supuestos',
    premise: {
      inUse: 'Los bienes se valúan instalados y en uso en el lugar donde se encuentran.',
      removal: 'Los bienes se valúan para su retiro y uso en otro lugar.',
    },
    byClassMethod:
      'Salvo que su renglón indique otra cosa, cada bien se valúa con el enfoque de costos: su costo nuevo, menos la depreciación según la curva de su clase y la obsolescencia. El costo C es su precio nuevo actual, la suma de sus partidas o un costo histórico, que se indexa desde la adquisición (I₀) hasta hoy (I₁). Un costo en otra moneda se convierte al tipo de cambio r. La edad e va del año de fabricación, o en su defecto de adquisición, a {{year}}; la edad y la vida útil T se expresan en años. La curva da el factor de valor remanente g, la parte del costo nuevo que el bien conserva; s es su valor residual.',
    blanks:
      'Si el renglón los deja en blanco, I₁ ÷ I₀ y r valen 1, y la obsolescencia funcional (o₁) y la económica (o₂) valen 0.',
    usedMethod:
      'El precio de un bien adquirido usado se divide además entre g₀, su factor de valor remanente a la edad y en el estado en que se adquirió, para no depreciarlo dos veces.',
    ownMethod:
      'Un bien señalado con «Métodos propios» toma el promedio de los métodos indicados en su renglón, por su cantidad.',
    adoptedMethod:
      'Un valor adoptado es la cifra del perito para una unidad. Su renglón es esa cifra por su cantidad, al centavo.',
    rounding: {
      auto: 'Cada renglón se redondea una sola vez al múltiplo que corresponde a su importe; la mitad sube. Los totales son sumas de renglones y no se vuelven a redondear.',
      none: 'Cada renglón se redondea una sola vez al centavo; la mitad sube. Los totales son sumas de renglones.',
    },
    steps: 'Múltiplo según el valor del renglón',
    liquidation:
      'Un valor de liquidación es un porcentaje del renglón, redondeado con la misma regla y nunca mayor que este. El porcentaje es el del renglón o, en su defecto, el de su clase o el del proyecto.',
    limitOf: { marstonAgg: 'f = x si i = 0' },
    lineValue: 'Valor del renglón',
    classes: 'Supuestos de cada clase',
    classesHint: 'Se aplican siempre que el renglón no muestre una cifra propia.',
    series: 'Índices de precios',
    lastPeriod: 'Último periodo',
    yearly: '{{percent}} anual',
    yearlyHint: 'Con un porcentaje anual, I₀ es 100 e I₁ lo acumula por cada año desde la adquisición.',
    meanHint: 'Si solo se conoce el año de adquisición, I₀ es el promedio de los índices de ese año.',
    stale:
      '{{name}} termina más de doce meses antes de la fecha del avalúo. Su último dato se toma como índice actual.',
    list: {
      missing: 'Bienes no localizados',
      excluded: 'Bienes excluidos',
      unregistered: 'Bienes no registrados',
      unvalued: 'Bienes sin valuar',
    },
    listHint: {
      missing: 'Se buscaron y no se localizaron; quedan fuera de todos los totales.',
      excluded: 'Se excluyeron por el motivo indicado; quedan fuera de todos los totales.',
      unregistered:
        'No figuran en la relación de activos fijos del solicitante. Los que tienen renglón forman parte del total.',
      unvalued: 'Deben formar parte del total y aún no tienen valor.',
    },
    standing: 'En este informe',
    line: 'Renglón {{number}}',
    unvalued: 'Sin valuar',
    annex: {
      workings: 'Anexo: bienes valuados con métodos propios',
      photos: 'Anexo: fotos',
    },
    perUnit: 'Estas cifras son de una unidad. Por su cantidad de {{quantity}}, el renglón es de {{value}}.',
  },
  schedule: {
    title: 'Relación de bienes',
    continued: '{{name}} (continuación)',
    subtotal: 'Subtotal: {{name}}',
    column: {
      quantity: 'Cant.',
      value: 'Valor',
      orderlyValue: 'Liquidación ordenada',
      forcedValue: 'Liquidación forzosa',
      acquired: 'Fecha de adq.',
      cost: 'Costo unitario',
      acquisitionIndex: 'Índice inicial',
      currentIndex: 'Índice actual',
      rate: 'Tipo de cambio',
      costNew: 'Costo nuevo',
      age: 'Edad',
      life: 'Vida útil',
      condition: 'Estado',
      salvage: 'Valor resid.',
      percentGood: 'Factor reman.',
      functional: 'Obs. func.',
      economic: 'Obs. econ.',
      bookValue: 'Valor en libros',
    },
    amountsIn: 'Importes en {{currency}}, salvo indicación',
    mark: {
      notInspected: 'No inspeccionado',
      assumed: 'Estado supuesto',
      own: 'Cifra propia del bien, o edad efectiva',
    },
    serial: 'Serie',
    whenBought: 'con edad {{age}}, {{condition}}, g₀ = {{percent}} %',
    mean: 'promedio {{value}}',
    weight: 'ponderación {{weight}}',
  },
};
