import { Notice } from '../../../components/feedback/Notice';
import { Segments } from '../../../components/fields/choices';
import { PlainCard } from '../../../components/layout';
import { useLocale } from '../../../context/settings';

interface HeldPointsChoiceProps {
  canExtend: boolean;
  replaces: boolean;
  onChange(replaces: boolean): void;
}

/** What becomes of the points that a series already has, when a table brings more. */
export function HeldPointsChoice({ canExtend, replaces, onChange }: HeldPointsChoiceProps) {
  const { t } = useLocale();
  if (!canExtend) return <Notice text={t('indices.differs')} />;
  return (
    <PlainCard>
      <Segments
        label={t('indices.held')}
        hint={t('indices.heldHint')}
        options={[false, true]}
        value={replaces}
        nameOf={(option) => t(option ? 'indices.replace' : 'indices.keep')}
        onChange={onChange}
      />
    </PlainCard>
  );
}
