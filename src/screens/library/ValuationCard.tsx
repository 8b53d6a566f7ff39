import { memo } from 'react';
import { ASSET_ICONS, Icon, PhotoImage } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { finalAmountText } from '../../locales/describeOutcome';
import type { ValuationEntry } from '../../services/database/listing';
import { CardFrame, Detail, type CardProps } from './CardFrame';

export const ValuationCard = memo(function ValuationCard(props: CardProps<ValuationEntry>) {
  const locale = useLocale();
  const { t } = locale;
  const { type, finalValue, headlineValue, leadPhotoUri } = props.entry;
  const typeIcon = <Icon name={ASSET_ICONS[type]} size="tile" />;
  return (
    <CardFrame
      {...props}
      picture={leadPhotoUri ? <PhotoImage uri={leadPhotoUri} placeholder={typeIcon} /> : typeIcon}
      details={<Detail icon="tag-outline" text={t(`assetType.${type}`)} />}
      amount={
        headlineValue === null ? null : finalAmountText({ ...props.entry, finalValue: headlineValue }, locale)
      }
      noAmount={t(finalValue === null ? 'library.noValue' : 'library.noShare')}
    />
  );
});
