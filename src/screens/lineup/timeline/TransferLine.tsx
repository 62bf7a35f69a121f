import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Visit} from '../../../../domain/timeline/planModel';
import {describeTransfer} from '../../../../domain/timeline/planText';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useTheme} from '../../../theme/useTheme';

interface TransferLineProps {
  visit: Visit;
  isOriginNamed: boolean;
}

export function TransferLine({
  visit,
  isOriginNamed,
}: TransferLineProps): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const color = visit.arrivalTime > visit.start ? colors.warning : undefined;
  return (
    <View style={styles.line}>
      <Icon
        name={visit.transfer?.walk?.minutes ? 'walk' : 'map-marker-outline'}
        size={19}
        color={color}
      />
      <AppText variant="caption" color={color} style={styles.text}>
        {describeTransfer(festival, visit, isOriginNamed)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
});
