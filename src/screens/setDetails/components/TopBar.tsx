import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {spacing} from '../../../theme/metrics';

interface TopBarProps {
  onBack(): void;
  onShare?(): void;
}

export function TopBar({onBack, onShare}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      {onShare && (
        <IconButton icon="share-variant" label="Share" onPress={onShare} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
});
