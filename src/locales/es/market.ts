import type { market as english } from '../en/market';
import type { Translation } from '../translation';

export const market: Translation<typeof english> = {
  comparison: {
    title: 'Comparación',
    grid: 'Homologación',
    empty: 'Agregue bienes similares vendidos o en oferta. Basta uno para empezar.',
    asking: 'Oferta',
    sold: 'Vendido',
    kind: 'Tipo de precio',
    listed: 'Precio publicado',
    itsAge: 'Su edad',
    itsCondition: 'Su estado',
    likeness: 'Edad y estado',
    adjusted: 'Precio homologado',
    unlike: 'Muy distinto del bien valuado: se excluye',
    unlikeHint:
      'Una fila que la curva multiplicaría por menos de {{least}} o más de {{most}} es muy distinta del bien valuado y no entra en el promedio.',
    ignoresCondition: '{{method}} no considera el estado, así que los precios se homologan solo por edad.',
    adjustmentHint: 'Negativo si el bien valuado vale menos',
    reasonExample: 'p. ej., Flete al sitio',
    origin: 'Descripción, fuente y fecha',
    sourceExample: 'p. ej., Agencia o sitio web',
    askingPrices: 'Precios de oferta',
    discounted: 'Menos {{percent}}',
    noDiscount: 'Sin descuento',
    discountHint: 'Ambos métodos de mercado lo restan a todo precio no marcado como vendido',
    legend:
      'e es la edad del bien valuado; T, su vida útil; s, el valor residual; g, la parte del valor que conserva. Cada A es un precio homologado y n, cuántos se usan.',
  },
  fit: {
    typicalError: 'Error típico',
    error: 'Error de {{error}}',
    typicalErrorHint:
      'El error típico es cuánto suele desviarse un precio al estimarlo con las demás filas. Cuanto menor, mejor.',
    logHint:
      'El ajuste es de ln(precio), al igual que sus coeficientes, R² y errores estándar. El valor es un precio mediano.',
    logResidualError: 'Error estándar residual de ln(precio)',
    logResidualHint:
      'El residuo es el precio menos el precio ajustado. Los mayores en proporción al precio van primero y se marcan en ámbar.',
  },
};
