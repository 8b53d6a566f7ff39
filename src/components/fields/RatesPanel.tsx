import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { foreignCurrenciesIn } from '../../core/amounts';
import type { Valuation } from '../../core/valuation';
import { Panel } from '../layout';
import { RateList } from './RateList';

/** The open valuation's exchange rates. It is not drawn while every amount is in the valuation's currency. */
export function RatesPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const edit = useEdit();
  const currencies = foreignCurrenciesIn(valuation);
  if (currencies.length === 0) return null;
  return (
    <Panel icon="swap-horizontal" title={t('rates.title')} aside={t('methods.shared')}>
      <RateList
        own={valuation.currency}
        currencies={currencies}
        rates={valuation.exchangeRates}
        onChange={(exchangeRates) => edit((open) => ({ ...open, exchangeRates }))}
      />
    </Panel>
  );
}
