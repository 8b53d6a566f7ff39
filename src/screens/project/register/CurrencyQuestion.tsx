import { PickList } from '../../../components/fields/choices';
import { Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { currenciesIn } from '../../../locales/currencyList';
import type { RegisterState } from './useRegister';

/** Asks what a sign such as "pesos" stands for, where it cannot be the project's currency. */
export function CurrencyQuestion({ state: { reading, choices, choose } }: { state: RegisterState }) {
  const { t, language } = useLocale();
  if (!reading.unclearCurrency) return null;
  const { sign, options } = reading.unclearCurrency;
  const currencies = currenciesIn(language);
  return (
    <Panel icon="help-circle-outline" title={t('register.whichCurrency', { sign })}>
      <PickList
        label={t('table.answer')}
        options={options}
        value={choices.currency ?? null}
        nameOf={String}
        hintOf={(option) => currencies.find(({ code }) => code === option)?.name}
        onChange={(currency) => choose({ currency })}
      />
    </Panel>
  );
}
