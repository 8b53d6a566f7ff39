import type { projects as english } from '../en/projects';
import type { Translation } from '../translation';

export const projects: Translation<typeof english> = {
  projects: {
    total: 'Total',
    totalling: 'Calculando…',
    lacking_one: '{{name}}, falta {{total}}',
    lacking_other: '{{name}}, faltan {{total}}',
    assets_one: '{{total}} bien',
    assets_other: '{{total}} bienes',
    units_one: '{{total}} unidad',
    units_other: '{{total}} unidades',
    unvalued: '{{total}} sin valuar',
    noClass: 'Sin clase',
    unnamedClass: 'Clase sin nombre',
  },
  sighting: {
    unchecked: 'No inspeccionado',
    found: 'Localizado',
    missing: 'No localizado',
    excluded: 'Excluido',
  },
  premise: {
    inUse: 'Instalados y en uso',
    removal: 'Para retiro',
  },
  lineSource: {
    newValue: 'Valor nuevo',
    costLines: 'Partidas',
    indexedCost: 'Costo indexado',
    methods: 'Métodos propios',
    adopted: 'Valor adoptado',
  },
};
