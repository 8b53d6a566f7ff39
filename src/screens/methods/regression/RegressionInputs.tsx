import { useState } from 'react';
import { useLocale } from '../../../context/settings';
import { variablesOf } from '../../../core/methods/regression';
import type { Valuation } from '../../../core/valuation';
import { variableName } from '../../../locales/names';
import { DiscountPanel } from '../comparables/DiscountPanel';
import { RegressionRows } from './RegressionRows';
import { SubjectPanel } from './SubjectPanel';

/** The comparables and the subject, which show the extra variable's fields once it is in use or asked for. */
export function RegressionInputs({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const isInUse = variablesOf(valuation).includes('extraVar');
  const [isWanted, setWanted] = useState(isInUse || valuation.params.regression.extraVarName !== '');
  const hasExtra = isWanted || isInUse;
  return (
    <>
      <RegressionRows
        valuation={valuation}
        extraName={hasExtra ? variableName('extraVar', valuation, locale) : undefined}
      />
      <SubjectPanel valuation={valuation} hasExtra={hasExtra} onWantExtra={setWanted} />
      <DiscountPanel valuation={valuation} />
    </>
  );
}
