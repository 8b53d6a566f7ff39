import { useLocale } from '../../context/settings';
import { currenciesIn, matchingCurrencies } from '../../locales/currencyList';
import { Dialog } from '../feedback/Dialog';
import { PickerField, type PickerLabelling } from './choices';
import { SearchedChoices } from './SearchedChoices';

interface CurrencyChoice {
  value: string;
  onChange(code: string): void;
}

interface CurrencyDialogProps extends CurrencyChoice {
  /** Listed first, after the chosen one. */
  likely?: string[];
  onClose(): void;
}

export function CurrencyDialog({ value, likely = [], onChange, onClose }: CurrencyDialogProps) {
  const { t, language } = useLocale();
  const currencies = currenciesIn(language);
  const first = [value, ...likely].flatMap((wanted) => currencies.filter(({ code }) => code === wanted));
  const found = (search: string) =>
    search.trim() ? matchingCurrencies(currencies, search) : [...new Set([...first, ...currencies])];
  return (
    <Dialog title={t('field.currency')} onDismiss={onClose} isFixed>
      <SearchedChoices
        label={t('field.currency')}
        searchLabel={t('currency.search')}
        noMatch={t('currency.noMatch')}
        rowsFor={(search) =>
          found(search).map(({ code, name }) => ({
            id: code,
            name: code,
            hint: name,
            isOn: code === value,
            onPress() {
              onClose();
              onChange(code);
            },
          }))
        }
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
