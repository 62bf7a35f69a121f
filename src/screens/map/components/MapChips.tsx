import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {FacilityKind} from '../../../../domain/festival/schemas';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {FACILITY_ICONS} from '../../../components/map/mapIcons';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {selectFacilitiesByKind} from '../../../state/map/sceneSelectors';
import {selectHighlightedKind} from '../../../state/map/selectionSelectors';
import {selectionChanged} from '../../../state/map/slice';
import {showNearestFacility} from '../../../state/map/thunks';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

const FACILITY_CHIPS: {kind: FacilityKind; label: string}[] = [
  {kind: 'water', label: 'Water'},
  {kind: 'toilet', label: 'Toilets'},
  {kind: 'medical', label: 'First aid'},
];

export function MapChips(): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const facilitiesByKind = useAppSelector(selectFacilitiesByKind);
  const highlightedKind = useAppSelector(selectHighlightedKind);
  // With icons, three chips fill a narrow screen, and nothing shows that First aid follows.
  const hasIcons = !useIsNarrow();
  return (
    <ChipRow overflow="scroll">
      <Chip
        icon={hasIcons ? 'speaker' : undefined}
        label="Stages"
        onPress={() => dispatch(selectionChanged({kind: 'stageList'}))}
      />
      {FACILITY_CHIPS.filter(({kind}) => facilitiesByKind.has(kind)).map(
        ({kind, label}) => (
          // A selected chip is translucent, so it needs a background over the map.
          <View
            key={kind}
            style={[styles.background, {backgroundColor: colors.surface}]}>
            <Chip
              icon={hasIcons ? FACILITY_ICONS[kind] : undefined}
              label={label}
              isSelected={kind === highlightedKind}
              accessibilityLabel={`Nearest ${label.toLowerCase()}`}
              onPress={() => dispatch(showNearestFacility(kind))}
            />
          </View>
        ),
      )}
      <Chip
        icon={hasIcons ? 'bookmark' : undefined}
        label="Saved"
        accessibilityLabel="Saved places"
        onPress={() => dispatch(selectionChanged({kind: 'savedLocationList'}))}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  background: {borderRadius: radius.pill},
});
