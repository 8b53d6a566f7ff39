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
  },
};
