import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/Card';
import {IconCaption} from '../../../components/IconCaption';
import {spacing} from '../../../theme/metrics';

interface MeterNoteProps {
  text: string;
}

export function MeterNote({text}: MeterNoteProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconCaption icon="information-outline" text={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md},
});
