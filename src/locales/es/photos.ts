import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  photos: {
    title: 'Fotos',
    count: '{{number}} de {{limit}}',
    camera: 'Cámara',
    gallery: 'Galería',
    numbered: 'Foto {{number}}',
    caption: 'Pie de foto',
    leadHint: 'La primera foto encabeza el informe. Toque una para describirla, moverla o quitarla.',
    adding: 'Agregando fotos…',
    failed: 'No se pudo agregar la foto. {{cause}}',
    partlyAdded_one: 'Se agregó {{count}} de {{picked}} fotos.',
    partlyAdded_other: 'Se agregaron {{count}} de {{picked}} fotos.',
    leftOut_one: 'Se omitió {{count}}. {{cause}}',
    leftOut_other: 'Se omitieron {{count}}. {{cause}}',
    missing: 'Falta el archivo',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    look: { left: 'Ver a la izquierda', up: 'Ver arriba', down: 'Ver abajo', right: 'Ver a la derecha' },
    moveEarlier: 'Mover antes',
    moveLater: 'Mover después',
    remove: 'Quitar',
    removeTitle: '¿Quitar esta foto?',
    removeWarning: 'Una foto tomada en Peritia no se guarda en otro lugar. No se puede deshacer.',
    openSettings: 'Abrir configuración',
  },
};
