import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  subtitle: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({
  icon,
  title,
  subtitle,
  ...controlProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View>
      <ListRow icon={icon} title={title} subtitle={subtitle} />
      <SegmentedControl
        {...controlProps}
        label={title}
        variant="filled"
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {marginHorizontal: 14, marginBottom: 14},
});
