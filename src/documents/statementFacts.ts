import type { TextKey } from '../core/fields/wording';
import { makesStatements, textsStated, type Findings } from '../core/statements';
import type { Report } from '../core/valuation';
import type { Fact } from '../locales/describeOutcome';
import { inspectionText, statedText } from '../locales/describeStatements';
import type { Locale } from '../locales/locale';

const passage = (label: string, text: string): Fact[] => (text.trim() ? [{ label, text }] : []);

/** Every passage that a report states in its signer's name. One that it does not state is an empty list. */
export function statementFacts(report: Report, findings: Findings, locale: Locale) {
  const { t } = locale;
  const facts = (keys: TextKey[]) =>
    keys.flatMap((key) => passage(t(`field.${key}`), statedText(key, report, locale)));
  const { scope, definitions, notUsed, certification } = textsStated(report, findings);
  return {
    scope: facts(scope),
    inspection: makesStatements(report) ? passage(t('field.inspection'), inspectionText(report, locale)) : [],
    definitions: facts(definitions),
    notUsed: facts(notUsed),
    terms: [...passage(t('field.assumptions'), report.assumptions), ...facts(['disclaimer'])],
    certification: facts(certification),
  };
}

export type Statements = ReturnType<typeof statementFacts>;
