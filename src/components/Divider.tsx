import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useTheme} from '../theme/useTheme';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({style}: DividerProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.line, {backgroundColor: colors.border}, style]} />
  );
}

const styles = StyleSheet.create({
  line: {height: 1},
});
