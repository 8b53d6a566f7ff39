import type { merging as english } from '../en/merging';
import type { Translation } from '../translation';

export const merging: Translation<typeof english> = {
  incomingFile: {
    question: '¿Importar {{name}}?',
    hint: 'Sus valoraciones y proyectos se añadirán a la biblioteca. No se reemplaza nada sin preguntar.',
  },
};
