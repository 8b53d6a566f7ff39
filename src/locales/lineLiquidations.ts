import type { AssetLine } from '../core/projects/assetLine';
import type { Locale } from './locale';

/** The liquidation values that a line has, each under the name of its basis. */
export const lineLiquidations = ({ orderlyValue, forcedValue, terms }: AssetLine, { t, print }: Locale) =>
  (
    [
      ['orderlyLiquidation', orderlyValue],
      ['forcedLiquidation', forcedValue],
    ] as const
  ).flatMap(([id, value]) =>
    value === null ? [] : { id, label: t(`basis.${id}`), text: `${terms.currency} ${print.money(value)}` },
  );
