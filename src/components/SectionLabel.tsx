import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../theme/metrics';
import {AppText} from './AppText';

interface SectionLabelProps {
  label: string;
}

export function SectionLabel({label}: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="overline" style={styles.label}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {marginTop: spacing.xs},
});
