import type { costs as english } from '../en/costs';
import type { Translation } from '../translation';

export const costs: Translation<typeof english> = {
  obsolete: {
    title: 'Obsolescencia',
    scope:
      'Se descuenta de todo valor depreciado. No afecta a los métodos de mercado, pues los precios ya la reflejan.',
    functionalPercent: 'Funcional {{share}}',
    economicPercent: 'Económica {{share}}',
    functionalHint: 'Propia del bien: diseño superado o mayor costo de operación que uno nuevo',
    economicHint: 'Ajena al bien: menor demanda, nuevas normas o escasez de insumos',
    functionalReason: 'Motivo de la obsolescencia funcional',
    economicReason: 'Motivo de la obsolescencia económica',
    inMexicano:
      'El Método Mexicano tiene su propio factor de obsolescencia. No cuente dos veces la misma pérdida.',
  },
  indexing: {
    pricePaid: 'El precio pagado al adquirirlo',
    ownIndex: 'Use un índice de precios de {{own}}, la moneda del costo.',
    foreignIndex:
      'Use un índice de precios de {{currency}}, no de {{own}}. El costo se indexa en {{currency}} y luego se convierte al tipo de cambio actual.',
    wasBoughtUsed: '¿Se adquirió usado?',
    acquiredLate: 'Se adquirió dos o más años después de su fabricación, por lo que debe responder.',
    usedPrice: 'Un precio de usado se lleva primero a nuevo, para no depreciarlo dos veces.',
  },
  sourcesOf: {
    amount: 'Fuente y fecha',
    indexation: 'Fuentes y fecha',
    life: 'Fuente',
  },
  lives: {
    remaining: 'Vida remanente',
    lookUp: 'Consultar',
    title: 'Vidas útiles publicadas',
    caution: 'Las vidas estadísticas y fiscales suelen ser más cortas que las reales.',
    search: 'Buscar por clase de bien',
    noMatch:
      'Ninguna clase coincide. Pruebe una palabra más general, como construcción, camiones o maquinaria.',
    table: {
      usBea: 'Estados Unidos, BEA, 1997',
      clSii: 'Chile, SII, 2002',
      esLis: 'España, Ley 27/2014, periodo máximo',
    },
  },
};
