import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppSelector} from '../../hooks/store';
import {selectWillRequestEnableSharing} from '../../state/sharing/selectors';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

interface SharingHintProps {
  /** What the button beside the hint does, as the subject of a sentence. */
  actionText?: string;
}

/** Shown beside a button that dispatches `enableSharingForFirstRequest`, while that has an effect. */
export function SharingHint({
  actionText = 'Adding a friend',
}: SharingHintProps): ReactElement | null {
  if (!useAppSelector(selectWillRequestEnableSharing)) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="map-marker-radius-outline" size={16} />
      <AppText variant="caption" style={styles.text}>
        {`${actionText} turns on location sharing.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flexShrink: 1},
});
