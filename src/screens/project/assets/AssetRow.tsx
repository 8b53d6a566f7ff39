import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { AppText, Icon, Touchable } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { ASSET_FIELDS } from '../../../core/fields/asset';
import { isCounted, needsAttention, type AssetLine } from '../../../core/projects/assetLine';
import { optionWord } from '../../../locales/describeField';
import { assetName } from '../../../locales/describeProject';
import { describeReason } from '../../../locales/describeReason';
import type { Locale } from '../../../locales/locale';
import { ListRow, type RowPlace } from './ListRow';

const LEAST_SHARE = 0.001;

/** Why a line has no value, or else what its value rests on. */
function detailOf({ own, terms, source, reason, hasQuestion }: AssetLine, locale: Locale): string {
  const { t } = locale;
  if (!isCounted(own)) return own.sighting === 'excluded' ? own.exclusionReason : own.asset.location;
  if (reason) return describeReason(reason, locale);
  if (hasQuestion) return t('assetList.hasQuestion');
  const rated = own.asset.condition ?? terms.assetClass.condition;
  const condition = rated && optionWord(ASSET_FIELDS.condition, rated, locale);
  return [
    condition && own.asset.condition === null ? t('assetList.assumed', { condition }) : condition,
    t(`lineSource.${source!}`),
    own.asset.location,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface AssetRowProps extends RowPlace {
  line: AssetLine;
  /** Of the project's total, where that is shown. */
  share: number | null;
  onOpen(line: AssetLine): void;
  onFix(line: AssetLine): void;
  onTick(lines: readonly AssetLine[], isTicked: boolean): void;
}

/** Opening an asset and going to its remedy are separate targets. */
export const AssetRow = memo(function AssetRow({
  line,
  share,
  onOpen,
  onFix,
  onTick,
  ...place
}: AssetRowProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const { own, value } = line;
  const name = assetName(own, locale);
  const isWanting = needsAttention(line);
  return (
    <ListRow
      {...place}
      name={name}
      detail={detailOf(line, locale)}
      isCaution={isWanting}
      onOpen={() => onOpen(line)}
      onTick={(isTicked) => onTick([line], isTicked)}
      action={
        isWanting && (
          <Touchable
            aria-label={t('assetList.fixAsset', { name })}
            onPress={() => onFix(line)}
            style={styles.fix}
          >
            <AppText kind="strong" colour="blue" isFigure>
              {t('assetList.fix')}
            </AppText>
            <Icon name="chevron-right" size="title" />
          </Touchable>
        )
      }
    >
      {!isCounted(own) ? (
        <Badge tone={own.sighting === 'missing' ? 'red' : 'blue'} label={t(`sighting.${own.sighting}`)} />
      ) : value !== null ? (
        <AppText kind="strong" colour="green" isFigure>
          {print.money(value)}
        </AppText>
      ) : (
        place.isTicked !== undefined && <Badge tone="amber" label={t('assetList.unvalued')} />
      )}
      {share !== null && (
        <AppText kind="caption" colour="secondary" isFigure>
          {share > 0 && share < LEAST_SHARE ? `< ${print.percent(LEAST_SHARE, 1)}` : print.percent(share, 1)}
        </AppText>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  fix: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACE.sm,
    paddingLeft: SPACE.sm,
  },
});
