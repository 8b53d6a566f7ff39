import type { statements as english } from '../en/statements';
import type { Translation } from '../translation';

export const statements: Translation<typeof english> = {
  statements: {
    title: 'Textos del informe',
    hint: 'El informe dice esto en su nombre. Toque un texto para cambiarlo.',
    definitions: 'Definiciones de valor',
    notUsed: 'Enfoques no aplicados',
    until: '{{period}}, hasta el {{date}}',
    dateOnCompletion: 'El día en que se concluya',
    dateAndValidity: 'Fecha y vigencia del informe',
    dateNotPrinted: 'No se imprime mientras el bien figure como no inspeccionado.',
    contact: 'Contacto',
    notUsedLabel: '{{approach}} (no aplicado)',
    definitionLabel: '{{value}} (definición)',
    dateHint: 'Si queda en blanco, el día en que se concluya.',
    inspectionUnsaid: 'Sin indicar. El informe no dirá si el bien fue inspeccionado.',
    inspectedMyself: 'Lo inspeccioné personalmente',
    leftOut: 'Se omite en el informe',
    emptyHint: 'Déjelo vacío para omitirlo en el informe.',
    standard: 'Texto estándar',
    keep: 'Conservar para avalúos nuevos',
    kept: 'Se conservó en Configuración para avalúos nuevos',
    predates:
      'Este avalúo se concluyó sin alcance del trabajo, definiciones ni declaraciones del perito, por lo que su informe no los incluye. Al agregarlos, será un borrador hasta que vuelva a guardarlo.',
    add: 'Agregar los textos',
    added: 'Se agregaron los textos',
  },
  standardText: {
    scopeOfWork:
      'El trabajo consistió en identificar el bien, revisar la información de este informe y estimar su valor a la fecha del avalúo. Salvo que se indique, no incluyó pruebas, desarme ni verificación de propiedad o gravámenes.',
    marketDefinition:
      'El precio más probable a la fecha del avalúo entre un comprador y un vendedor independientes, informados y sin presión, tras un tiempo normal en venta.',
    fairDefinition:
      'Lo que el propietario recibiría a la fecha del avalúo por una venta ordinaria y no forzada en el mercado donde suelen negociarse estos bienes.',
    depreciatedReplacementCostDefinition:
      'El costo, a la fecha del avalúo, de un bien nuevo equivalente, menos el valor perdido por edad, desgaste y obsolescencia.',
    orderlyLiquidationDefinition:
      'El importe probable, antes de gastos de venta, si el propietario debe vender el bien como está y donde está, con un plazo razonable para hallar comprador.',
    forcedLiquidationDefinition:
      'El importe probable, antes de gastos de venta, si el propietario debe vender el bien de inmediato, como está y donde está, por ejemplo en una subasta.',
    marketNotUsed:
      'Obtener un valor a partir de precios de bienes similares quedó fuera del alcance de este trabajo.',
    costNotUsed:
      'Obtener un valor a partir del costo de un bien nuevo, menos la depreciación, quedó fuera del alcance de este trabajo.',
    incomeNotUsed: 'No se atribuyeron ingresos al bien por sí solo.',
    certification:
      'No tengo interés alguno en el bien ni preveo tenerlo.\nMis honorarios no dependen del valor informado.',
  },
  inspection: { inspected: 'Inspeccionado', notInspected: 'No inspeccionado' },
  inspected: {
    not: 'El bien no fue inspeccionado.',
    plainly: 'El bien fue inspeccionado.',
    on: 'El bien fue inspeccionado el {{date}}.',
    by: 'El bien fue inspeccionado por {{name}}.',
    byOn: 'El bien fue inspeccionado el {{date}} por {{name}}.',
  },
  validity: {
    P15D: '15 días',
    P30D: '30 días',
    P45D: '45 días',
    P60D: '60 días',
    P90D: '90 días',
    P6M: '6 meses',
    P12M: '1 año',
    P24M: '2 años',
  },
};
