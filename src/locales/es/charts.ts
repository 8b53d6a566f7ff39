import type { charts as english } from '../en/charts';
import type { Translation } from '../translation';

export const charts: Translation<typeof english> = {
  chart: {
    age: 'Edad (años)',
    years_one: '{{years}} año',
    years_other: '{{years}} años',
    price: {
      title: 'Precio según la edad',
      measure: 'Precio ({{currency}})',
      inMillions: 'Precio (millones de {{currency}})',
      used_one: '{{total}} comparable utilizado',
      used_other: '{{total}} comparables utilizados',
      unlike_one: '{{total}} excluido por ser muy distinto',
      unlike_other: '{{total}} excluidos por ser muy distintos',
      subject: 'Bien valuado: {{value}}',
      subjectAge: 'Edad del bien: {{age}}',
      spread_one: 'Un precio, {{dearest}}, con una edad de {{oldest}}',
      spread_other: 'Precios de {{cheapest}} a {{dearest}}, con edades de {{youngest}} a {{oldest}}',
      discounted: 'Los precios de oferta ya incluyen el descuento.',
      gathered: 'Los comparables cercanos entre sí comparten un punto más grande.',
    },
    curve: {
      title: 'Valor durante la vida útil',
      measure: 'Proporción del valor nuevo\u00a0(%)',
      span: 'Proporción del valor nuevo que queda durante una vida útil de {{life}}',
      today: '{{curve}}: {{percent}} hoy',
      age: 'Edad actual: {{age}}',
      effectiveAge: 'Edad efectiva actual: {{age}}',
      sameCondition: 'Se mantiene el estado de conservación actual en todas las edades.',
      beforeObsolescence: 'Se muestra antes de la obsolescencia funcional y económica.',
    },
    values: {
      title: 'Métodos frente al valor concluido',
      measure: 'Menor a la izquierda, mayor a la derecha',
      final: 'Valor concluido: {{value}}',
      averaged: 'En el promedio',
      leftOut: 'Fuera del promedio',
    },
  },
};
