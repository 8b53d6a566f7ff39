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

interface CurrencySearchProps extends CurrencyChoice {
  /** Listed first, after the chosen one. */
  likely?: string[];
}

function CurrencySearch({ value, likely = [], onChange }: CurrencySearchProps) {
  const { t, language } = useLocale();
  const currencies = currenciesIn(language);
  const first = [value, ...likely].flatMap((wanted) => currencies.filter(({ code }) => code === wanted));
  const [search, setSearch] = useState('');
  const found = search.trim()
    ? matchingCurrencies(currencies, search)
    : [...new Set([...first, ...currencies])];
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

export function CurrencyDialog({ onChange, onClose, ...search }: CurrencySearchProps & { onClose(): void }) {
  const { t } = useLocale();
  return (
    <Dialog title={t('field.currency')} onDismiss={onClose} isFixed>
      <CurrencySearch
        {...search}
        onChange={(code) => {
          onClose();
          onChange(code);
        }}
      />
    </Dialog>
  );
}

/** One of the ISO 4217 currencies, from a list that is searched by code or name. */
export function CurrencyEntry({
  value,
  onChange,
  ...labelling
}: CurrencyChoice & Omit<PickerLabelling, 'label'>) {
  const { t, language } = useLocale();
  const name = currenciesIn(language).find(({ code }) => code === value)?.name;
  return (
    <PickerField {...labelling} label={t('field.currency')} chosen={name ? `${value} · ${name}` : value}>
      {(close) => <CurrencyDialog value={value} onChange={onChange} onClose={close} />}
    </PickerField>
  );
}
