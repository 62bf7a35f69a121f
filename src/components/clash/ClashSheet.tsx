import {type ReactElement, useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinDetails} from '../../../domain/text/textFormat';
import {
  type ChoiceScope,
  listOtherResolutions,
} from '../../../domain/timeline/clashOptions';
import type {PlanClash} from '../../../domain/timeline/planModel';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectPlan} from '../../state/favourites/selectors';
import {saveClashResolutions} from '../../state/favourites/thunks';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from '../sheet/Sheet';
import {SheetHeader} from '../sheet/SheetHeader';
import {ChoiceScopeSwitch} from './ChoiceScopeSwitch';
import {ClashOptionCard} from './ClashOptionCard';
import {OverlapChart} from './OverlapChart';
import {useSheetOptions} from './useSheetOptions';

interface ClashSheetProps {
  clash: PlanClash;
  onClose(): void;
  /** Counts `clash` too. Above 1, saving leaves the sheet open for the next clash. */
  remainingCount?: number;
}

export function ClashSheet({onClose, ...props}: ClashSheetProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  // Deferred together, because each option of the next clash builds a plan of its own.
  const plan = useDeferredValue(useAppSelector(selectPlan));
  const clash = useDeferredValue(props.clash);
  const remainingCount = useDeferredValue(props.remainingCount ?? 1);
  const [scope, setScope] = useState<ChoiceScope>('clash');
  const options = useSheetOptions(plan, clash, scope);
  const [selection, setSelection] = useState<{clashId: string; key: string}>();
  const selectedKey =
    selection?.clashId === clash.id ? selection.key : clash.resolution?.choice;
  const selectedOption = options.find(option => option.key === selectedKey);
  const hasNextClash = remainingCount > 1;

  function saveSelectedOption(): void {
    if (selectedOption) {
      dispatch(selectedOption.saveAction);
    }
    if (!hasNextClash) {
      onClose();
    }
  }

  function clearResolution(): void {
    dispatch(saveClashResolutions(listOtherResolutions(plan, clash)));
    onClose();
  }

  const footer = (
    <ButtonRow>
      {clash.resolution && (
        <Button
          label="Decide later"
          variant="outlined"
          onPress={clearResolution}
        />
      )}
      <Button
        label={hasNextClash ? 'Save and continue' : 'Save plan'}
        isDisabled={!selectedOption}
        onPress={saveSelectedOption}
      />
    </ButtonRow>
  );

  return (
    <Sheet label="Decide the clash" onClose={onClose} footer={footer}>
      <SheetHeader
        overline={joinDetails([
          `${clash.overlapMinutes} min clash`,
          hasNextClash && `${remainingCount} to decide`,
        ])}
        overlineColor={colors.danger}
        title="Who do you want to see?"
        subtitle={
          clash.isReopened ? 'A set has moved since you last decided.' : null
        }
      />
      <OverlapChart
        entries={[clash.first, clash.second]}
        visits={selectedOption?.visits}
        overlap={{start: clash.second.set.start, end: clash.overlapEnd}}
      />
      <View role="radiogroup" aria-label="Options" style={styles.options}>
        {options.map(option => (
          <ClashOptionCard
            key={option.key}
            option={option}
            isSelected={option === selectedOption}
            onPress={() => setSelection({clashId: clash.id, key: option.key})}
          />
        ))}
      </View>
      <ChoiceScopeSwitch
        clash={clash}
        choice={selectedOption?.choice ?? null}
        scope={scope}
        onChange={setScope}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: 10, marginTop: spacing.sm},
});
