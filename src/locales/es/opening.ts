import type { opening as english } from '../en/opening';
import type { Translation } from '../translation';

export const opening: Translation<typeof english> = {
  opening: {
    copying: 'Copiando el archivo…',
    unnamed: 'este archivo',
    failed: 'No se abrió el archivo',
    drop: {
      export: 'Suelte aquí una exportación',
      table: 'Suelte aquí una tabla',
      otherTable: 'Suelte aquí otra tabla',
    },
    dropHint: {
      export: 'Peritia le pregunta antes de importar.',
      table: 'XLSX, XLS o CSV. Primero verá una vista previa.',
      otherTable: 'XLSX, XLS o CSV. Sustituye a la de esta vista previa.',
    },
    fault: {
      several: 'Soltó varios archivos. Suelte uno a la vez.',
      folder: 'Es una carpeta. Ábrala y suelte el archivo.',
      notATable: 'No es una tabla en XLSX, XLS o CSV. Si es una exportación, suéltela en la biblioteca.',
    },
  },
};
