import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, layouts, Touchable } from '../../components/layout';
import { MEASURE, PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { counted, titleOf } from '../../locales/names';
import type { ProjectEntry } from '../../services/database/listing';

export interface FoundActions {
  /** Without an asset, the list of all that were found. */
  onOpenFound(project: ProjectEntry, assetId?: string): void;
  onExportFound(name: string, assetIds: string[]): void;
}

/** Under a project's card, the first of its assets that the search finds. */
export function FoundAssets({ entry, onOpenFound, onExportFound }: { entry: ProjectEntry } & FoundActions) {
  const locale = useLocale();
  const { t } = locale;
  const { foundAssets, foundCount } = entry;
  return (
    <>
      {foundAssets.map(({ id, tag, title, serial }) => {
        const name = `${tag} ${titleOf({ title }, locale)}`.trim();
        return (
          <View key={id} style={[layouts.row, styles.ruled]}>
            <View style={layouts.fill}>
              <Touchable onPress={() => onOpenFound(entry, id)} style={[layouts.row, styles.target]}>
                <Icon name="subdirectory-arrow-right" size="detail" colour="secondary" />
                <View style={layouts.fill}>
                  <AppText kind="strong" numberOfLines={2}>
                    {name}
                  </AppText>
                  {serial !== '' && (
                    <AppText kind="caption" colour="secondary" numberOfLines={1}>
                      {t('library.serial', { serial })}
                    </AppText>
                  )}
                </View>
              </Touchable>
            </View>
            <IconButton
              icon="tray-arrow-up"
              colour="subtitle"
              label={t('library.exportAsset', { title: name })}
              onPress={() => onExportFound(name, [id])}
            />
          </View>
        );
      })}
      {foundCount > foundAssets.length && (
        <Touchable onPress={() => onOpenFound(entry)} style={[layouts.row, styles.ruled, styles.target]}>
          <AppText kind="strong" colour="blue" style={layouts.fill}>
            {t('library.allFound', counted(foundCount, locale))}
          </AppText>
          <Icon name="chevron-right" colour="secondary" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderTopColor: PALETTE.rowLine },
  target: { minHeight: MEASURE.touch, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
