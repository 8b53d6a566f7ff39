import type { skips as english } from '../en/skips';
import type { Translation } from '../translation';

export const skips: Translation<typeof english> = {
  rowFlag: {
    duplicate: 'Repite otra fila',
    usageOfOne: 'Uso de 1',
    farFromMedian: 'Precio a diez veces de la mediana',
    farFromNewValue: 'Precio a cien veces del valor nuevo',
  },
  skip: {
    total: 'Es un total o un promedio',
    otherTable: 'Es parte de otra tabla: tráigala por separado',
    surplusCells: 'Tiene más celdas que columnas la tabla',
    multiplier: 'Un multiplicador como «k» o «mil»: escriba la cifra completa',
    ambiguous: 'Una cifra puede leerse de dos maneras',
    noPrice: 'Sin precio',
    badPrice: 'El precio no es una cifra utilizable',
    otherCurrency: 'El precio está en otra moneda',
    noAge: 'Sin año ni edad',
    badAge: 'La edad no es una cifra utilizable',
    impossibleYear: 'Año imposible',
    futureYear: 'Año futuro',
    badSaleDate: 'No se puede leer la fecha de venta',
    noUsage: 'Sin dato de uso',
    badUsage: 'El uso no es una cifra utilizable',
    zeroUsage: 'Uso de cero en un bien de más de un año',
    otherUnit: 'El uso está en otro tipo de unidad',
    badExtraVar: 'La variable adicional falta o no es un número',
  },
};
