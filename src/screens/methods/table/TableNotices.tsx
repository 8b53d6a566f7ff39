import { Notice } from '../../../components/feedback/Notice';
import { TickBox } from '../../../components/fields/TickBox';
import { AppText } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { UsageUnit } from '../../../core/fields/asset';
import { describeError } from '../../../locales/describeError';
import type { TablePreviewState } from './useTablePreview';

/** What the user should know before using the rows, each with the one tap that settles it. */
export function TableNotices({ state, assetUnit }: { state: TablePreviewState; assetUnit: UsageUnit }) {
  const locale = useLocale();
  const { t } = locale;
  const { reading: preview, refusal, choices, choose } = state;
  const { mismatch } = preview;
  const units = { from: t(`unit.${mismatch?.unit ?? assetUnit}`), to: t(`unit.${assetUnit}`) };
  return (
    <>
      {refusal !== undefined && <Notice tone="red" text={describeError(refusal, locale)} />}
      {mismatch && (
        <Notice text={mismatch.isCertain ? t('table.otherUnit', units) : t('table.perhapsMiles')}>
          {mismatch.canConvert && (
            <TickBox isTicked={mismatch.converts} onChange={(converts) => choose({ converts })}>
              <AppText kind="strong">{t('table.convert', units)}</AppText>
            </TickBox>
          )}
        </Notice>
      )}
      {preview.flaggedCount > 0 && (
        <Notice text={t('table.flagged', { count: preview.flaggedCount })}>
          <TickBox
            isTicked={choices.leavesOutFlagged ?? false}
            onChange={(leavesOutFlagged) => choose({ leavesOutFlagged })}
          >
            <AppText kind="strong">{t('table.leaveOut')}</AppText>
          </TickBox>
        </Notice>
      )}
    </>
  );
}
