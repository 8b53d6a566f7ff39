import { StyleSheet, View } from 'react-native';
import { Labelled } from '../../../components/fields/Labelled';
import { AppText, layouts, Touchable } from '../../../components/layout';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { ASSET_FIELDS, type Asset } from '../../../core/fields/asset';
import { optionWord } from '../../../locales/describeField';

const { condition } = ASSET_FIELDS;

interface GradeStripProps {
  grade: Asset['condition'];
  onGrade(grade: NonNullable<Asset['condition']>): void;
}

/** The five conditions on one line, taller than other controls, for a thumb on the move. */
export function GradeStrip({ grade, onGrade }: GradeStripProps) {
  const locale = useLocale();
  const label = locale.t('visit.grade');
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.strip}>
        {condition.options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === grade}
            onPress={() => onGrade(option)}
            style={[styles.grade, option === grade && styles.given]}
          >
            <AppText kind="strong" colour={option === grade ? 'surface' : 'text'} style={layouts.centred}>
              {optionWord(condition, option, locale)}
            </AppText>
          </Touchable>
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
