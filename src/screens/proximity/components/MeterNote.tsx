import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {spacing} from '../../../theme/metrics';

interface MeterNoteProps {
  text: string;
}

export function MeterNote({text}: MeterNoteProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name="information-outline" size={20} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  text: {flex: 1},
});
