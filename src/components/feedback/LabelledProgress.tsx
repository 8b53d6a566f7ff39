import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { AppText, layouts } from '../layout';
import { JobProgress } from './JobProgress';

/** A bar with its label in sight, for where no title says what it measures. */
export function LabelledProgress(props: ComponentProps<typeof JobProgress>) {
  return (
    <View style={layouts.tight}>
      <JobProgress {...props} />
      <AppText kind="caption" colour="secondary" aria-hidden>
        {props.label}
      </AppText>
    </View>
  );
}
