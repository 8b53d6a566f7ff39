import type { projectWorkbook as english } from '../en/projectWorkbook';
import type { Translation } from '../translation';

export const projectWorkbook: Translation<typeof english> = {
  projectWorkbook: { making: 'Generando el libro de Excel…', failed: 'No se pudo generar el libro de Excel' },
};
