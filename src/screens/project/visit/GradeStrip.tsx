import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Labelled } from '../../../components/fields/Labelled';
import { AppText, layouts, Touchable } from '../../../components/layout';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { ASSET_FIELDS, type Asset } from '../../../core/fields/asset';
import { optionWord } from '../../../locales/describeField';
import { useSingleUse } from './useSingleUse';

const { condition } = ASSET_FIELDS;

type Grade = NonNullable<Asset['condition']>;

interface GradeStripProps {
  grade: Grade | null;
  onGrade(grade: Grade): void;
}

function GradeButton({ option, grade, onGrade }: GradeStripProps & { option: Grade }) {
  const locale = useLocale();
  const { key, press } = useSingleUse(() => onGrade(option));
  const isGiven = option === grade;
  return (
    <Touchable
      key={key}
      role="radio"
      aria-checked={isGiven}
      onPress={press}
      style={[styles.grade, isGiven && styles.given]}
    >
      <AppText kind="strong" colour={isGiven ? 'surface' : 'text'} style={layouts.centred}>
        {optionWord(condition, option, locale)}
      </AppText>
    </Touchable>
  );
}

/** The five conditions on one line, taller than other controls, for a thumb on the move. */
export function GradeStrip({ grade, onGrade }: GradeStripProps) {
  const label = useLocale().t('visit.grade');
  const give = useLatestCallback(onGrade);
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.strip}>
        {condition.options.map((option) => (
          <GradeButton key={option} option={option} grade={grade} onGrade={give} />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...layouts.wrap,
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: PALETTE.fieldBorder,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.fieldBorder,
  },
  grade: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MEASURE.touch + SPACE.md,
    paddingHorizontal: 1,
    backgroundColor: PALETTE.surface,
  },
  given: { backgroundColor: PALETTE.blue },
});
