import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Divider} from './Divider';

export function RowDivider(): ReactElement {
  return <Divider style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: 14},
});
