import type { register as english } from '../en/register';
import type { Translation } from '../translation';

export const register: Translation<typeof english> = {
  register: {
    sourceTitle: 'Importar la relación de activos',
    sourceHint:
      'Copie las celdas de la hoja de cálculo del solicitante o elija un archivo CSV, TSV, XLSX o XLS. Solo se requiere la descripción.',
  },
};
