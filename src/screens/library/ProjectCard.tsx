import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, layouts, Touchable } from '../../components/layout';
import { MEASURE, PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { shareFieldOf } from '../../core/liquidation';
import { counted, titleOf } from '../../locales/names';
import type { ProjectEntry } from '../../services/database/listing';
import { CardFrame, Detail, type CardProps } from './CardFrame';

interface ProjectCardProps extends CardProps<ProjectEntry> {
  /** Opens an asset that the search found or, without one, the list of them all. */
  onFound(projectId: string, assetId?: string): void;
}

export const ProjectCard = memo(function ProjectCard({ onFound, ...props }: ProjectCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const { id, client, currency, assetCount, unvalued, headlineValue, foundAssets, foundCount } = props.entry;
  return (
    <CardFrame
      {...props}
      picture={<Icon name="factory" size="tile" />}
      details={
        <>
          {client.trim() !== '' && <Detail icon="account-outline" text={client} />}
          <Detail icon="format-list-bulleted" text={t('projects.assets', counted(assetCount, locale))} />
        </>
      }
      amount={headlineValue === null ? null : `${currency} ${locale.print.money(headlineValue)}`}
      noAmount={t(shareFieldOf(props.entry) && assetCount > unvalued ? 'library.noShare' : 'library.noValue')}
      caution={headlineValue !== null && unvalued > 0 && t('library.lacking', counted(unvalued, locale))}
    >
      {foundAssets.map((asset) => (
        <Touchable key={asset.id} onPress={() => onFound(id, asset.id)} style={[layouts.row, styles.found]}>
          <View style={layouts.fill}>
            <AppText kind="strong" numberOfLines={2}>
              {`${asset.tag} ${titleOf(asset, locale)}`.trim()}
            </AppText>
            {asset.serial !== '' && (
              <AppText kind="caption" colour="secondary" numberOfLines={1}>
                {t('library.serial', { serial: asset.serial })}
              </AppText>
            )}
          </View>
          <Icon name="chevron-right" colour="secondary" />
        </Touchable>
      ))}
      {foundCount > foundAssets.length && (
        <Touchable onPress={() => onFound(id)} style={[layouts.row, styles.found]}>
          <AppText kind="strong" colour="blue" style={layouts.fill}>
            {t('library.allFound', counted(foundCount, locale))}
          </AppText>
          <Icon name="chevron-right" colour="secondary" />
        </Touchable>
      )}
    </CardFrame>
  );
});

const styles = StyleSheet.create({
  found: {
    minHeight: MEASURE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.rowLine,
  },
});
