import type { evidence as english } from '../en/evidence';
import type { Translation } from '../translation';

export const evidence: Translation<typeof english> = {
  evidence: {
    sources: 'Fuentes de precios, índices y tipos de cambio',
    item: 'Concepto',
    figure: 'Cifra',
    description: 'Descripción',
    rate: '{{rate}} {{own}} por {{currency}}',
    ratio: 'Bien valuado ÷ comparable',
    gridHint:
      'El factor de valor remanente es la parte del valor nuevo que conserva un bien. El de cada comparable se calcula como la g del bien valuado, con igual vida útil y valor residual. Su precio homologado A es el precio considerado por los factores que le siguen, y n es cuántos entran en el promedio.',
    logResidualHint:
      'El residuo es el precio menos el precio ajustado. Los mayores en proporción al precio se marcan en ámbar.',
    whenBought: '{{step}} al adquirirlo',
    obsolescence: 'Obsolescencia',
    obsolescenceHint:
      'Cada porcentaje se descuenta sucesivamente del valor depreciado de los métodos de costo. No se descuenta de los precios de mercado, que ya lo reflejan.',
    weighted: 'Selección manual: el perito eligió los métodos y su ponderación.',
    weightedAverage: 'Promedio ponderado',
    liquidationHint:
      'Un valor de liquidación se redondea con la misma regla que un promedio y nunca supera el valor concluido.',
    adoptedAlone: 'Adoptado por el perito, sin ningún método calculado',
    noShare: 'No se ha indicado su porcentaje del valor concluido.',
  },
};
