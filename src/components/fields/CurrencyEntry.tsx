import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useLocale } from '../../context/settings';
import { currenciesIn, matchingCurrencies, type Currency } from '../../locales/currencyList';
import { Dialog } from '../feedback/Dialog';
import { layouts } from '../layout/layouts';
import { AppText } from '../layout/AppText';
import { PickerField, RadioRow, type PickerLabelling } from './choices';
import { TextEntry } from './TextEntry';

interface CurrencyChoice {
  value: string;
  onChange(code: string): void;
}

function CurrencySearch({ currencies, value, onChange }: CurrencyChoice & { currencies: Currency[] }) {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const found = search.trim()
    ? matchingCurrencies(currencies, search)
    : [...new Set([...currencies.filter(({ code }) => code === value), ...currencies])];
  return (
    <>
      <TextEntry label={t('currency.search')} value={search} onChange={setSearch} autoCapitalize="none" />
      <View style={layouts.fill}>
        {found.length === 0 ? (
          <AppText colour="secondary" role="status">
            {t('currency.noMatch')}
          </AppText>
        ) : (
          <FlatList
            key={search}
            role="radiogroup"
            aria-label={t('field.currency')}
            data={found}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item: { code, name } }) => (
              <RadioRow name={code} hint={name} isOn={code === value} onPress={() => onChange(code)} />
            )}
          />
        )}
      </View>
    </>
  );
}

/** One of the ISO 4217 currencies, from a list that is searched by code or name. */
export function CurrencyEntry({
  value,
  onChange,
  ...labelling
}: CurrencyChoice & Omit<PickerLabelling, 'label'>) {
  const { t, language } = useLocale();
  const label = t('field.currency');
  const currencies = currenciesIn(language);
  const name = currencies.find(({ code }) => code === value)?.name;
  return (
    <PickerField {...labelling} label={label} chosen={name ? `${value} · ${name}` : value}>
      {(close) => (
        <Dialog title={label} onDismiss={close} isFixed>
          <CurrencySearch
            currencies={currencies}
            value={value}
            onChange={(code) => {
              close();
              onChange(code);
            }}
          />
        </Dialog>
      )}
    </PickerField>
  );
}
