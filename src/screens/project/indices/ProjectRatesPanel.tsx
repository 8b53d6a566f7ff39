import { useState } from 'react';
import { CurrencyDialog } from '../../../components/fields/CurrencyEntry';
import { RateList } from '../../../components/fields/RateList';
import { AppText, LinkButton, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { currenciesInUse } from '../../../core/projects/currenciesInUse';
import type { Project } from '../../../core/projects/project';

/** A rate for each currency that the assets are in, and for any that the user adds ahead of them. */
export function ProjectRatesPanel({ project }: { project: Project }) {
  const { t } = useLocale();
  const { edit } = useProjectEditor();
  const [added, setAdded] = useState<string[]>([]);
  const [isAdding, setAdding] = useState(false);
  const own = project.currency;
  const currencies = [...new Set([...currenciesInUse(project), ...added])]
    .filter((code) => code !== own)
    .sort();
  return (
    <Panel icon="swap-horizontal" title={t('rates.title')}>
      <AppText colour="subtitle">
        {t(currencies.length > 0 ? 'indices.ratesHint' : 'indices.noRates', { own })}
      </AppText>
      <RateList
        own={own}
        currencies={currencies}
        rates={project.exchangeRates}
        onChange={(exchangeRates) => edit((open) => ({ ...open, exchangeRates }))}
      />
      <LinkButton icon="plus" label={t('indices.addCurrency')} onPress={() => setAdding(true)} />
      {isAdding && (
        <CurrencyDialog
          value=""
          onChange={(code) => setAdded([...added, code])}
          onClose={() => setAdding(false)}
        />
      )}
    </Panel>
  );
}
