import type { results as english } from '../en/results';
import type { Translation } from '../translation';

export const results: Translation<typeof english> = {
  results: {
    title: 'Resultados',
    finalValue: 'Valor concluido',
    noFinalValue: 'Aún no hay valor concluido',
    roundedTo: 'Redondeado al múltiplo de {{step}}',
    roundingStep: 'Múltiplo de redondeo',
    methodValues: 'Valores por método',
    tickToOverride: 'Marque para cambiar',
    recommendedAverage: 'Promedio recomendado',
    recommended: 'Recomendado',
    manualAverage: 'Promedio manual',
    overridden: 'Selección manual: el perito eligió qué métodos entran en el promedio.',
    useRecommendation: 'Usar la recomendación',
    recommendationUsed: 'Se volvió a la recomendación',
    rule: {
      single: 'Solo {{method}} tiene valor, por lo que es el promedio.',
      agreement:
        '{{number}} métodos concuerdan, con una variación de {{variation}} frente a un límite de {{limit}}{{leftOut}}.',
      medianPair:
        'Ningún par de métodos concuerda dentro de {{limit}}, por lo que se promedian los dos más cercanos a la mediana: {{methods}}.',
    },
    leftOut_one: '; se excluye {{methods}}',
    leftOut_other: '; se excluyen {{methods}}',
    staysDraft: 'Falta un dato o es incorrecto, así que sigue como borrador.',
    notReported: 'El método {{name}} está marcado pero no tiene valor, así que el informe lo omite.',
    check: 'Revisar: {{name}}',
    reportDetails: 'Datos del informe',
    standardDisclaimer:
      'Estos resultados son un apoyo técnico. Deben ser interpretados por profesionales calificados conforme a las normas aplicables.',
    restoreDisclaimer: 'Restaurar el texto estándar',
    disclaimerRestored: 'Se restauró el texto estándar',
    pdf: 'PDF',
    excel: 'Excel',
    needsFinalValue: 'No hay valor concluido para el informe. {{cause}}',
  },
  question: {
    recommended: 'El promedio recomendado es {{value}}. ¿Cuál debe contar?',
    weigh: 'Ponderar',
    keep: 'Mantener',
    answered: {
      use: 'Solo se promedian esos métodos',
      weigh: 'Se ponderaron los métodos',
      keep: 'Se mantuvo la recomendación',
    },
    first: 'Responda primero la pregunta, pues de ella depende el valor.',
    reopen: 'Responder de nuevo',
    reopened: 'La pregunta vuelve a estar pendiente',
    market: {
      title: 'El mercado da {{value}}',
      use: 'Usar el mercado',
      kept: 'Los métodos de mercado dan {{value}}. El perito vio esa cifra y mantuvo el promedio recomendado de {{recommended}}.',
    },
    condition: {
      title: 'Los métodos que consideran el estado dan {{value}}',
      use: 'Usar esos métodos',
      kept: 'Los métodos que consideran el estado de conservación dan {{value}}. El perito vio esa cifra y mantuvo el promedio recomendado de {{recommended}}.',
    },
  },
  weighing: {
    title: 'Ponderación y motivo',
    hint: 'Un método con peso 2 cuenta el doble que uno con 1. En blanco, el peso es 1.',
    weightOf: 'Peso de {{method}}',
    share: '{{share}} del promedio',
    average: 'Promedio ponderado',
    reason: 'Motivo de estos métodos y pesos',
    sentence: 'El perito ponderó los métodos: {{shares}}.',
  },
  liquidation: {
    averageRoundedTo: 'Promedio redondeado al múltiplo de {{step}}',
    title: 'Valores de liquidación',
    hint: 'La parte del valor concluido que se obtendría en una venta: ordenada, con tiempo para hallar comprador, o forzosa, en un plazo corto.',
    required: 'La base de valor requiere este porcentaje.',
    first: 'No hay valor de liquidación para el informe. {{cause}}',
    share: '{{percent}} % del valor concluido',
  },
  presumed: {
    meaning: {
      boughtUsed:
        'La indexación toma el costo histórico como precio de nuevo. Si fue un precio de usado, el valor queda demasiado bajo.',
      conditionFactor:
        'El Método Mexicano usa este factor, aunque al estado del bien ahora le corresponde otro.',
      orderlyPercent: 'El valor de liquidación ordenada es igual al valor concluido, sin descuento.',
      forcedPercent: 'El valor de liquidación forzosa es igual al valor concluido, sin descuento.',
    },
    why: 'Una versión anterior de Peritia lo supuso sin preguntar.',
    confirm: 'Confirmar',
    change: 'Cambiar',
    confirmed: 'Se confirmó la respuesta',
    first: 'Primero confirme o cambie lo que se supuso por usted.',
  },
  adopted: {
    title: 'Adoptar un valor propio',
    instead: 'O adoptar un valor sin método',
    hint: 'Su cifra será el valor concluido al centavo. El informe la muestra con su motivo, junto al valor calculado.',
    flag: 'Adoptado por el perito',
    calculated: 'Valor calculado',
    moved: 'Desde que adoptó esta cifra, el valor calculado pasó de {{before}} a {{now}}.',
    keep: 'Mantener mi cifra',
    remove: 'Usar el valor calculado',
    removed: 'Se quitó el valor adoptado',
  },
  signer: {
    title: 'Quién firma',
    nobody: 'La línea de firma no lleva nombre.',
    useOwn: 'Usar el firmante configurado en este dispositivo',
    changed: 'Se cambió el firmante',
    enterName: 'Escribir su nombre en Configuración',
    question: '¿Quién firma este avalúo?',
    questionHint: 'Se concluyó sin firmante. En este dispositivo está configurado:',
    sign: 'Usar este firmante',
    leaveBlank: 'Dejar el nombre en blanco',
  },
  basis: {
    market: 'Valor de mercado',
    fair: 'Valor razonable',
    depreciatedReplacementCost: 'Valor neto de reposición',
    orderlyLiquidation: 'Valor de liquidación ordenada',
    forcedLiquidation: 'Valor de liquidación forzosa',
  },
  rounding: {
    auto: 'Automático',
    none: 'Ninguno',
  },
  note: {
    pastUsefulLife:
      'El bien alcanzó su vida útil, por lo que la depreciación deja poco más que el valor residual. Si aún funciona, indique cuánta vida le queda.',
    methodsDisagree:
      'Ningún par de métodos concuerda, por lo que la recomendación es débil. Revise sus datos o elija cuáles promediar.',
    fewComparables: 'Solo hay {{rows}} comparables; es más seguro usar {{safer}} o más.',
    wrongSign:
      'En estos comparables, el precio sube con la edad o con el uso. Busque una fila mal escrita o poco comparable.',
    extrapolation: 'El bien valuado queda fuera del rango de los comparables. Agregue algunos más parecidos.',
    wideInterval:
      'El intervalo de confianza del 80 % es más amplio que la mitad del valor. Agregue comparables o quite los de peor ajuste.',
    roundsToZero: 'El promedio es mayor que 0, pero se redondea a 0.',
  },
  remedy: {
    remainingLife: 'Indicar la vida útil remanente',
    applyLife: 'Actualizar la vida útil',
    average: 'Elegir qué promediar',
    comparables: 'Revisar los comparables',
    rounding: 'Desactivar el redondeo',
  },
};
