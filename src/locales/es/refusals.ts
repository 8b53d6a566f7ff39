import type { refusals as english } from '../en/refusals';
import type { Translation } from '../translation';

export const refusals: Translation<typeof english> = {
  refusal: {
    notAnExport: 'El archivo no es una exportación de avalúos. {{cause}}',
    newerExport:
      'Este archivo proviene de una versión más reciente de Peritia. Actualice la aplicación para importarlo.',
    newerDatabase:
      'Su biblioteca se guardó con una versión más reciente de Peritia y no se ha modificado. Actualice la aplicación para abrirla.',
    openElsewhere: 'Peritia está abierta en otra pestaña. Ciérrela e inténtelo de nuevo.',
    valuationGone: 'Ese avalúo ya no está en la biblioteca.',
    fileTooLarge: 'El archivo supera el límite de {{limit}}.',
    unpacksTooLarge: 'El libro descomprimido supera el límite de {{limit}}.',
    unclosedQuote:
      'Unas comillas de la línea {{line}} no están bien cerradas. Corríjalas e inténtelo de nuevo.',
    missingColumn: 'No hay una columna asignada a «{{column}}».',
    emptyTable: 'No hay filas que leer. Copie las celdas o elija otro archivo.',
    notATable: 'El archivo no es una tabla que Peritia pueda leer. Guárdelo como XLSX, XLS o CSV.',
    webPage:
      'Este archivo es en realidad una página web y Peritia lo leería mal. Ábralo en un programa de hojas de cálculo y guárdelo como XLSX.',
    workbookPassword: 'Este libro tiene contraseña. Guarde una copia sin contraseña e inténtelo de nuevo.',
    workbookDamaged:
      'Este libro está dañado o incompleto. Ábralo en un programa de hojas de cálculo y guarde una copia nueva.',
    tableTooLong:
      'Una tabla puede tener como máximo {{limit}} líneas con datos por hoja. Copie las que necesite a un archivo nuevo.',
    tableTooWide:
      'Una tabla puede tener como máximo {{limit}} columnas con datos por hoja. Copie las que necesite a un archivo nuevo.',
    tableTooSpread:
      'Esta tabla tiene demasiadas columnas vacías entre las que tienen datos. Elimínelas e inténtelo de nuevo.',
    lineTooLong: 'La línea {{line}} supera el límite de {{limit}} caracteres.',
    tooManyComparables: 'Un avalúo admite como máximo {{limit}} comparables.',
    noIndex: 'No se encontró ningún índice. La tabla necesita años o meses, cada uno con su cifra.',
    percentageChanges:
      'Contiene variaciones porcentuales, no un índice. Descargue el índice mismo de esa fuente.',
    otherFrequency: 'Sus cifras son trimestrales, quincenales o diarias. Use un índice mensual o anual.',
    repeatedPeriod: 'Da dos cifras distintas para {{period}}. Deje una e inténtelo de nuevo.',
    tooManyPoints:
      'Un índice admite hasta {{limit}} cifras. Copie los periodos que necesita a un archivo nuevo.',
    photoPermission:
      'Peritia no tiene permiso para usar la cámara o sus fotos. Todo lo demás sigue funcionando.',
    printTimedOut: 'La creación del PDF tardó demasiado.',
    tooManyPhotos: 'Un avalúo admite como máximo {{limit}} fotos.',
    tooManyPixels:
      'Una imagen puede tener como máximo {{limit}} megapíxeles. Use una copia más pequeña o una resolución menor en la cámara.',
    photoNotDelivered:
      'Peritia se cerró mientras la cámara estaba abierta y no recibió ninguna foto. Si ahora la cámara no abre, reinicie la aplicación.',
    writeFailed: 'El dispositivo no pudo escribir en su almacenamiento, que podría estar lleno.',
    photoUnavailable:
      'La galería no pudo entregar todo lo elegido. Una foto guardada solo en iCloud necesita conexión.',
    notAPicture: 'El archivo no es una imagen que este dispositivo pueda leer.',
    diskFull: 'El almacenamiento del dispositivo está lleno. Libere espacio e inténtelo de nuevo.',
    unexpected: 'El dispositivo informó: {{message}}',
    mergeCurrencies:
      'Su proyecto está en {{mine}} y el del archivo en {{theirs}}. Para combinarlos, ponga primero ambos en la misma moneda.',
    mergePhotos:
      'Las dos versiones suman más de {{limit}} fotos de «{{asset}}». Para combinarlas, quite primero algunas.',
    mergePastLimit: {
      assets: 'Juntas, las dos versiones superan el límite de {{limit}} bienes por proyecto.',
      classes: 'Juntas, las dos versiones superan el límite de {{limit}} clases por proyecto.',
      indexSeries:
        'Juntas, las dos versiones superan el límite de {{limit}} índices de precios por proyecto.',
      exchangeRates: 'Juntas, las dos versiones superan el límite de {{limit}} tipos de cambio por proyecto.',
    },
    tooManyAssets: 'Un proyecto admite como máximo {{limit}} bienes.',
  },
  exportCause: {
    empty: 'Está vacío.',
    notJson: 'No es JSON válido en UTF-8.',
    cutOff: 'Está truncado o dañado.',
    foreign: 'No tiene versión de formato o lista de avalúos.',
    badField: '{{place}} falta o no es válido.',
    pastLimit: '{{place}} supera el límite de {{limit}}.',
    repeatedId: 'El identificador {{place}} aparece dos veces.',
    unknownId: '{{place}} remite a algo que su proyecto no tiene.',
    missingProject: '{{place}} pertenece a un proyecto que no está en el archivo ni en la biblioteca.',
    mixedPeriods: '{{place}} mezcla años y meses.',
    missingPhoto: 'Falta la foto {{place}}.',
    notJpeg: 'La foto {{place}} no es un JPEG completo.',
    rewrittenLargeFile:
      'Por encima de {{fileLimit}}, el archivo debe conservar las líneas que escribió Peritia, cada una de menos de {{lineLimit}}.',
  },
};
