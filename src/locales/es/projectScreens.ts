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
  statementsOfMany: {
    dateNotPrinted: 'No se imprime mientras los bienes figuren como no inspeccionados.',
    inspectionUnsaid: 'Sin indicar. Aun así, el informe señala cada bien no inspeccionado.',
    inspectedMyself: 'Los inspeccioné personalmente',
  },
};
