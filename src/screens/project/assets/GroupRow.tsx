import { memo, useMemo } from 'react';
import { AppText, IconButton } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { AssetLine } from '../../../core/projects/assetLine';
import { totalsOfLines, type LineGroup } from '../../../core/projects/assetQuery';
import type { Project } from '../../../core/projects/project';
import type { Totals } from '../../../core/projects/totals';
import type { Locale } from '../../../locales/locale';
import { counted, titleOf } from '../../../locales/names';
import { ListRow, type RowPlace } from './ListRow';

interface GroupRowProps extends RowPlace {
  project: Project;
  group: LineGroup;
  onOpen(group: LineGroup): void;
  onChange(lines: readonly AssetLine[]): void;
  onTick(lines: readonly AssetLine[], isTicked: boolean): void;
}

/** The assets that share a description, with their count and subtotal. */
export const GroupRow = memo(function GroupRow({
  project,
  group,
  onOpen,
  onChange,
  onTick,
  ...place
}: GroupRowProps) {
  const locale = useLocale();
  const { lines } = group;
  const name = titleOf(lines[0].own, locale);
  const totals = useMemo(() => totalsOfLines(project, lines), [project, lines]);
  return (
    <ListRow
      {...place}
      name={name}
      detail={describeListed(totals, locale)}
      isCaution={totals.unvalued > 0}
      onOpen={() => onOpen(group)}
      onTick={(isTicked) => onTick(lines, isTicked)}
      action={
        <IconButton
          icon="pencil-outline"
          colour="blue"
          label={locale.t('assetList.changeGroup', { name })}
          onPress={() => onChange(lines)}
        />
      }
    >
      {totals.valued > 0 && (
        <AppText kind="strong" colour="green" isFigure>
          {locale.print.money(totals.total)}
        </AppText>
      )}
    </ListRow>
  );
});

/** "12 assets · 3 unvalued". Those outside the total count too, since a change reaches them. */
const describeListed = ({ assets, unvalued }: Totals, locale: Locale) =>
  [
    locale.t('projects.assets', counted(assets, locale)),
    unvalued > 0 && locale.t('projects.unvalued', counted(unvalued, locale)),
  ]
    .filter(Boolean)
    .join(' · ');
