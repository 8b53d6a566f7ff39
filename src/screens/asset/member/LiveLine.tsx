import { View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { ReasonLink } from '../../../components/fields/ReasonLink';
import { AppText, layouts, LinkButton } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useAssetLine } from '../../../context/workspace';
import { isCounted, type AssetLine } from '../../../core/projects/assetLine';
import type { Reason } from '../../../core/reasons';
import { useGoToRemedy } from './useGoToRemedy';

/** Why an asset is unvalued, as the way to its remedy: in the asset, its class, the series or the rates. */
export function LineObstacle({ line, reason }: { line: AssetLine; reason: Reason }) {
  const goToRemedy = useGoToRemedy();
  return <ReasonLink reason={reason} onPress={() => goToRemedy(line, reason)} />;
}

export function UncountedBadge({ line: { own } }: { line: AssetLine }) {
  const { t } = useLocale();
  return (
    !isCounted(own) && (
      <Badge tone="amber" label={t('assetLine.uncounted', { sighting: t(`sighting.${own.sighting}`) })} />
    )
  );
}

/** The asset's line as it stands, or what it lacks. */
export function LiveLine() {
  const line = useAssetLine()!;
  const { t, print } = useLocale();
  const stack = useStack();
  const { own, value, reason, terms, hasQuestion } = line;
  return (
    <View role="status" aria-live="polite" accessible={!reason && !hasQuestion} style={layouts.tight}>
      {reason ? (
        <LineObstacle line={line} reason={reason} />
      ) : (
        <View style={layouts.spread}>
          <AppText kind="strong">{t('assetLine.value')}</AppText>
          <AppText
            kind="section"
            colour={isCounted(own) ? 'green' : 'secondary'}
            isFigure
            style={layouts.trailing}
          >
            {`${terms.currency} ${print.money(value!)}`}
          </AppText>
        </View>
      )}
      <UncountedBadge line={line} />
      {hasQuestion && (
        <LinkButton
          icon="help-circle-outline"
          colour="amber"
          label={t('assetLine.question')}
          onPress={() => stack.navigate('Results', { id: own.id })}
        />
      )}
    </View>
  );
}
