import { memo } from 'react';
import { Icon } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { shareFieldOf } from '../../core/liquidation';
import { counted } from '../../locales/names';
import type { ProjectEntry } from '../../services/database/listing';
import { CardFrame, Detail, type CardProps } from './CardFrame';
import { FoundAssets, type FoundActions } from './FoundAssets';

export const ProjectCard = memo(function ProjectCard({
  onOpenFound,
  onExportFound,
  ...props
}: CardProps<ProjectEntry> & FoundActions) {
  const locale = useLocale();
  const { t } = locale;
  const { client, currency, assetCount, unvalued, headlineValue } = props.entry;
  return (
    <CardFrame
      {...props}
      picture={<Icon name="factory" size="tile" />}
      details={
        <>
          {client.trim() !== '' && <Detail icon="account-outline" text={client} />}
          <Detail icon="format-list-bulleted" text={t('library.listed', counted(assetCount, locale))} />
        </>
      }
      amount={headlineValue === null ? null : `${currency} ${locale.print.money(headlineValue)}`}
      noAmount={t(shareFieldOf(props.entry) && assetCount > unvalued ? 'library.noShare' : 'library.noValue')}
      caution={headlineValue !== null && unvalued > 0 && t('library.lacking', counted(unvalued, locale))}
    >
      <FoundAssets entry={props.entry} onOpenFound={onOpenFound} onExportFound={onExportFound} />
    </CardFrame>
  );
});
