import type { rates as english } from '../en/rates';
import type { Translation } from '../translation';

export const rates: Translation<typeof english> = {
  rates: {
    title: 'Tipos de cambio',
    cell: 'Moneda de {{label}}: {{currency}}',
    rateOf: 'Tipo de cambio de {{currency}}',
    direction: 'Cuántos {{own}} vale 1 {{currency}}',
    reading: '1 {{currency}} = {{rate}} {{own}}',
    dateOf: 'Fecha del cambio de {{currency}}',
    sourceOf: 'Fuente del cambio de {{currency}}',
  },
  ownCurrency: {
    hint: 'En ella se expresan los valores',
    question: '¿Importes en {{from}} o en {{to}}?',
    consequence: 'Los importes marcados con otra moneda la conservan. Se borran los tipos de cambio.',
    answer: 'Están en {{currency}}',
    old: 'Siguen en {{from}} y se convierten al tipo de cambio que usted indique.',
    new: 'Solo la moneda estaba mal. Las mismas cifras pasan a ser {{to}}.',
    oldAdopted: 'Se borra el valor adoptado de {{from}} {{amount}}: ingréselo de nuevo en {{to}}.',
    newAdopted: 'El valor adoptado pasa a ser {{to}} {{amount}}.',
    changed: 'Moneda cambiada a {{currency}}',
  },
};
