import type { corrections as english } from '../en/corrections';
import type { Translation } from '../translation';

export const corrections: Translation<typeof english> = {
  extraAsset: {
    title: 'Agregar un bien no registrado',
    hint: 'Queda como localizado hoy. Indique después su año y su costo o valor de reposición.',
  },
  split: {
    title: 'Dividir {{name}}',
    hint: 'Cuente las unidades en cada estado. Cada grupo será una línea, con su parte del costo y del valor en libros.',
    left_one: '{{total}} de {{whole}} sin contar. Queda como está.',
    left_other: '{{total}} de {{whole}} sin contar. Quedan como están.',
    allCounted: '{{whole}} de {{whole}} contadas',
    tooMany: 'Hay {{total}} de más. La línea tiene {{whole}}.',
    noPart: 'Escriba al menos una cantidad.',
    onePart: 'Todas las unidades están en un solo grupo: no hay nada que dividir.',
    confirm: 'Dividir',
    done: 'Se dividió en {{total}} líneas',
  },
  markAll: {
    title: 'Marcar todo: {{name}}',
    hint_one: 'Falta {{total}} bien por inspeccionar. Los ya marcados quedan como están.',
    hint_other: 'Faltan {{total}} bienes por inspeccionar. Los ya marcados quedan como están.',
    as: 'Marcar como',
    keep: 'Conservar el de cada uno',
    keepHint: 'El bien que no tenga uno toma el de su clase, como supuesto.',
    missingHint: 'Los bienes no localizados se listan en el informe y quedan fuera del total.',
    confirm_one: 'Marcar {{total}} bien',
    confirm_other: 'Marcar {{total}} bienes',
    found_one: '{{total}} bien marcado como localizado',
    found_other: '{{total}} bienes marcados como localizados',
    missing_one: '{{total}} bien marcado como no localizado',
    missing_other: '{{total}} bienes marcados como no localizados',
  },
};
