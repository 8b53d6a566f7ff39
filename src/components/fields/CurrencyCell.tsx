import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { AppText } from '../layout/AppText';
import { Icon } from '../layout/Icon';
import { Touchable } from '../layout/Touchable';
import { CurrencyDialog } from './CurrencyEntry';
import { fieldStyles } from './Labelled';

/** What imported machinery is most often quoted in. */
const TRADE_CURRENCIES = ['USD', 'EUR'];

/** The cell of an amount that can only be in the valuation's currency. */
export const FixedCurrencyCell = ({ currency }: { currency: string }) => (
  <View style={[styles.cell, styles.inField]}>
    <AppText kind="strong" colour="secondary">
      {currency}
    </AppText>
  </View>
);

interface CurrencyCellProps {
  /** The amount's. */
  label: string;
  currency: string;
  ownCurrency?: string;
  /** Beneath its field, where large text leaves no room inside it. */
  isApart: boolean;
  onChange(currency: string): void;
}

/** An amount's currency, which a tap changes. */
export function CurrencyCell({
  label,
  currency,
  ownCurrency = currency,
  isApart,
  onChange,
}: CurrencyCellProps) {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('rates.cell', { label, currency })}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={[
          isApart && fieldStyles.box,
          styles.cell,
          isApart ? styles.apart : styles.inField,
          styles.opener,
        ]}
      >
        <AppText kind="strong" colour="blue">
          {currency}
        </AppText>
        <Icon name="menu-down" size="title" />
      </Touchable>
      {isOpen && (
        <CurrencyDialog
          value={currency}
          likely={[ownCurrency, ...TRADE_CURRENCIES]}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: PALETTE.inset,
  },
  inField: { alignSelf: 'stretch', borderRightWidth: 1, borderRightColor: PALETTE.barLine },
  apart: { alignSelf: 'flex-end' },
  opener: { paddingRight: SPACE.xs },
});
