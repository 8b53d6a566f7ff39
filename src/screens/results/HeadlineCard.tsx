import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, layouts, Pair, PlainCard } from '../../components/layout';
import { SPACE } from '../../constants/tokens';

const LONGEST_HEADLINE = 14;
/** The least width of a tile, and roughly the room that a character of its figure takes, in points. */
const TILE_ROOM = { least: 120, character: 8.5 };

interface HeadlineCardProps {
  label: string;
  text: string | null;
  /** Then a screen reader must be able to reach each part beneath the figure. */
  hasControls: boolean;
  others: { id: string; label: string; text: string }[];
  children: ReactNode;
}

/** One large figure, with lesser ones in tiles beneath. */
export function HeadlineCard({ label, text, hasControls, others, children }: HeadlineCardProps) {
  const widths = others.map((other) => other.text.length * TILE_ROOM.character);
  return (
    <PlainCard>
      <View role="status" aria-live="polite" accessible={!hasControls} style={styles.middle}>
        <AppText kind="label" colour="secondary" style={layouts.centred}>
          {label}
        </AppText>
        {text ? (
          <AppText
            kind={text.length > LONGEST_HEADLINE ? 'screenTitle' : 'headline'}
            colour="green"
            maxFontSizeMultiplier={text.length > LONGEST_HEADLINE ? 1 : 1.25}
            style={layouts.centred}
          >
            {text}
          </AppText>
        ) : null}
        {children}
      </View>
      {others.length > 0 && (
        <Pair least={Math.max(TILE_ROOM.least, ...widths)}>
          {others.map((other) => (
            <View key={other.id} accessible style={[layouts.inset, styles.other]}>
              <AppText kind="label" colour="secondary" style={layouts.centred}>
                {other.label}
              </AppText>
              <AppText kind="cardTitle" isFigure style={layouts.centred}>
                {other.text}
              </AppText>
            </View>
          ))}
        </Pair>
      )}
    </PlainCard>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: SPACE.xs },
  other: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.xs, padding: SPACE.sm },
});
