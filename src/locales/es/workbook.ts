import type { workbook as english } from '../en/workbook';
import type { Translation } from '../translation';

export const workbook: Translation<typeof english> = {
  workbook: {
    summary: 'Resumen',
    subsets: 'Subconjuntos',
    legend: 'Las celdas azules sobre amarillo son datos. Cambie una y todas las cifras se recalculan.',
    factsLegend: 'Según lo registrado en la aplicación. Para recalcular, cambie la hoja Datos.',
    entered: 'Ingresado',
    used: 'Cifra usada',
    remark: 'Observación',
    inputsLegend:
      'Un dato en blanco o fuera de rango muestra una raya, al igual que cada método que lo requiere.',
    nameOf: { valuationDate: 'Año del avalúo', effectiveAgeYears: 'Edad para depreciar' },
    remarkOn: {
      valuationDate: 'Año del avalúo',
      effectiveAgeYears: 'Una edad efectiva, o en blanco para usar la edad real',
      subjectAgeYears: 'En blanco para usar la edad real',
      subjectUsage: 'En blanco para tomar el uso de la ficha',
      heideckeState: 'En blanco para seguir el estado de conservación',
      obsolescence: 'En blanco para seguir la edad',
    },
    autoRounding: 'Redondeo automático',
    manualOverride: 'Selección manual',
    useManualChoice: 'Usar elección manual',
    yesOrNo: '1 = sí, 0 = no',
    manualChoice: 'Elección manual',
    manualLegend:
      '1 significa sí y 0, no. La elección manual solo cuenta cuando «Usar elección manual» es 1 en la hoja Datos.',
    ready: 'Datos completos (1 = sí)',
    independent: 'Sin colinealidad (1 = sí)',
    lessMean: '{{name}} − media',
    rowsLegend:
      'Llene una fila vacía para agregarla, o borre todas sus celdas amarillas para excluirla. Con una fila incompleta, el método muestra una raya. Para tener más filas, inserte la copia de una entre otras dos.',
    averageUsed: 'Promedio usado',
    subsetsLegend:
      'Cada fila es un grupo de métodos (1 = integrante). Gana el grupo más grande dentro del límite de variación o, si no lo hay, el par más cercano a la mediana. Desempatan el menor puntaje, la menor media y la primera fila.',
    hasValue: 'Tiene valor',
    valueOrZero: 'Valor, o 0',
    valued: 'Métodos con valor',
    median: 'Mediana de los valores',
    largestGroup: 'Mayor grupo concordante',
    bestScore: 'Menor puntaje',
    lowestMean: 'Menor media empatada',
    winner: 'Grupo recomendado',
    group: 'Grupo',
    members: 'Integrantes',
    mean: 'Media',
    variation: 'Coeficiente de variación',
    agreeing: 'Integrantes, si concuerdan',
    score: 'Puntaje: variación o distancia',
    tiedMean: 'Media, si tiene el menor puntaje',
    chosen: 'Elegido',
  },
};
