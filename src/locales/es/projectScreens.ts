import type { projectScreens as english } from '../en/projectScreens';
import type { Translation } from '../translation';

export const projectScreens: Translation<typeof english> = {
  overview: {
    newProject: 'Proyecto nuevo',
    details: 'Datos',
    titleExample: 'p. ej., Planta Monterrey',
    tile: { all: 'Bienes', unchecked: 'Sin inspección', attention: 'Requieren atención' },
    empty: 'Aún no hay bienes',
    emptyHint:
      'Parta de la relación de activos fijos del solicitante, en una hoja de cálculo o en celdas pegadas. Luego indique la vida útil, la depreciación y el índice de precios de cada clase.',
    addAssets: 'Agregar',
    importRegister: 'Importar la relación',
    addByHand: 'Agregar a mano',
    classes: 'Clases de bienes',
    noClasses:
      'Una clase reúne la vida útil, la depreciación y el índice de precios que comparten sus bienes.',
    addClass: 'Agregar una clase',
    classLimit: 'Un proyecto admite hasta {{limit}} clases.',
    indices: 'Índices y tipos de cambio',
    series_one: '{{total}} índice',
    series_other: '{{total}} índices',
    working: 'Actualizando los bienes…',
    failed: 'No se cambió nada',
  },
  projectCurrency: {
    oldSeries: 'Los índices de precios siguen siendo de {{from}}.',
    newSeries: 'Los índices de precios de {{from}} se aplican ahora a {{to}}.',
    oldAdopted_one: 'Se borra {{total}} valor adoptado: ingréselo de nuevo en {{to}}.',
    oldAdopted_other: 'Se borran {{total}} valores adoptados: ingréselos de nuevo en {{to}}.',
    newAdopted_one: 'También {{total}} valor adoptado.',
    newAdopted_other: 'También {{total}} valores adoptados.',
    oldBook_one: 'Se borra {{total}} valor en libros, pues no puede quedar en {{from}}.',
    oldBook_other: 'Se borran {{total}} valores en libros, pues no pueden quedar en {{from}}.',
    newBook_one: 'También {{total}} valor en libros.',
    newBook_other: 'También {{total}} valores en libros.',
  },
  ofMany: {
    statements: {
      dateNotPrinted: 'No se imprime mientras los bienes figuren como no inspeccionados.',
      inspectionUnsaid: 'Sin indicar. Aun así, el informe señala cada bien no inspeccionado.',
      inspectedMyself: 'Los inspeccioné personalmente',
    },
    standardText: {
      scopeOfWork:
        'El trabajo consistió en identificar los bienes, revisar la información de este informe y estimar su valor a la fecha del avalúo. Salvo que se indique, no incluyó pruebas, desarme ni verificación de propiedad o gravámenes.',
      depreciatedReplacementCostDefinition:
        'El costo, a la fecha del avalúo, de bienes nuevos equivalentes, menos el valor perdido por edad, desgaste y obsolescencia.',
      orderlyLiquidationDefinition:
        'El importe probable, antes de gastos de venta, si el propietario debe vender los bienes como están y donde están, con un plazo razonable para hallar compradores.',
      forcedLiquidationDefinition:
        'El importe probable, antes de gastos de venta, si el propietario debe vender los bienes de inmediato, como están y donde están, por ejemplo en una subasta.',
      incomeNotUsed: 'No se atribuyeron ingresos a los bienes por sí solos.',
      certification:
        'No tengo interés alguno en los bienes ni preveo tenerlo.\nMis honorarios no dependen del valor informado.',
    },
    inspected: {
      not: 'Los bienes no fueron inspeccionados.',
      plainly: 'Los bienes fueron inspeccionados, salvo los señalados.',
      on: 'Los bienes fueron inspeccionados el {{date}}, salvo los señalados.',
      by: 'Salvo los señalados, los bienes fueron inspeccionados por {{name}}.',
      byOn: 'Salvo los señalados, los bienes fueron inspeccionados el {{date}} por {{name}}.',
    },
  },
};
