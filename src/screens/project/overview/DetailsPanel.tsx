import { useState } from 'react';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FoldedPanel, Pair } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { dependsOnCurrency, withProjectCurrency } from '../../../core/projects/ownCurrency';
import { PROJECT_FIELDS, type Project } from '../../../core/projects/project';
import { useAssetsCommit } from '../assets/useAssetsCommit';
import { ProjectCurrencyQuestion } from './ProjectCurrencyQuestion';
import { useOwnFields } from './useOwnFields';

const { title, client, valuationDate, currency } = PROJECT_FIELDS;
export const DETAILS_FORM = { title, client, valuationDate, currency };

export function DetailsPanel({ project }: { project: Project }) {
  const { t, shortDate } = useLocale();
  const { edit } = useProjectEditor();
  const { commit, dialog } = useAssetsCommit();
  const form = useOwnFields(project, DETAILS_FORM);
  const [asked, setAsked] = useState<string | null>(null);

  function choose(chosen: string) {
    if (chosen === project.currency) return;
    if (dependsOnCurrency(project)) setAsked(chosen);
    else edit((open) => ({ ...open, currency: chosen }));
  }

  return (
    <>
      <FoldedPanel
        icon="clipboard-text-outline"
        title={t('overview.details')}
        aside={`${shortDate(project.valuationDate)} · ${project.currency}`}
        startsOpen={project.title.trim() === ''}
      >
        <FieldEntry {...form.wire(title)} placeholder={t('overview.titleExample')} />
        <FieldEntry {...form.wire(client)} autoCapitalize="words" />
        <Pair>
          <FieldEntry {...form.wire(valuationDate)} />
          <FieldEntry
            {...form.wire(currency)}
            hint={t('ownCurrency.hint')}
            onChange={(chosen) => choose(chosen as string)}
          />
        </Pair>
      </FoldedPanel>
      {asked && (
        <ProjectCurrencyQuestion
          project={project}
          to={asked}
          onAnswer={(answer) =>
            commit({
              change: (open) => withProjectCurrency(open, asked, answer),
              done: t('ownCurrency.changed', { currency: asked }),
            })
          }
          onClose={() => setAsked(null)}
        />
      )}
      {dialog}
    </>
  );
}
