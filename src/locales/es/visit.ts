import type { visit as english } from '../en/visit';
import type { Translation } from '../translation';

export const visit: Translation<typeof english> = {
  visit: {
    title: 'Inspección física',
    progress: 'Revisados: {{checked}} de {{all}}',
    show: {
      unchecked: 'Pendientes {{total}}',
      found: 'Localizados {{total}}',
      missing: 'No localizados {{total}}',
      excluded: 'Excluidos {{total}}',
    },
    everywhere: 'En todo el proyecto',
    markAll: 'Marcar todos los pendientes',
    serial: 'serie {{serial}}',
    acquired: 'adquirido en {{year}}',
    grade: 'Localizado, en este estado',
    photo: 'Foto',
    note: 'Nota y datos',
    hideNote: 'Ocultar datos',
    split: 'Dividir',
    sheet: 'Ficha',
    exclude: 'Excluir',
    excludeTitle: 'Excluir {{name}}',
    excludeText: 'Queda fuera de todos los totales y el informe lo relaciona con este motivo.',
    usualReason: { leased: 'Arrendado', thirdParty: 'Propiedad de un tercero', scrapped: 'Dado de baja' },
    photoAdded: 'Foto agregada',
    changed: 'Se modificó: {{field}}',
    addExtra: 'Un bien no registrado',
    noMatch: {
      title: 'Ningún bien coincide',
      hint: 'Pruebe con una parte más corta del número de inventario o de serie. Si no está registrado, agréguelo.',
      action: 'Agregarlo',
    },
    none: {
      title: 'Aquí no hay ninguno',
      hint: 'Ningún bien de aquí está marcado así.',
      action: 'Ver los pendientes',
    },
    partDone: {
      title: 'Aquí no queda nada',
      hint: 'Ya se revisó cada uno de estos bienes.',
      action: 'Ver los demás',
    },
    allDone: {
      title: 'Se revisaron todos los bienes',
      hint: 'Para modificar uno, búsquelo o elija una lista arriba.',
      action: 'Resultados',
    },
  },
};
