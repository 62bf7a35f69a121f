import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinDetails} from '../../../domain/text/textFormat';
import {listOtherResolutions} from '../../../domain/timeline/clashOptions';
import {describeClashContext} from '../../../domain/timeline/clashText';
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
import {ClashOptionCard} from './ClashOptionCard';
import {OverlapChart} from './OverlapChart';
import {useSheetOptions} from './useSheetOptions';

interface ClashSheetProps {
  clash: PlanClash;
  onClose(): void;
  /** Counts `clash` too. Above 1, saving leaves the sheet open for the next clash. */
  remainingCount?: number;
}

export function ClashSheet({
  clash,
  onClose,
  remainingCount = 1,
}: ClashSheetProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const options = useSheetOptions(clash);
  const [keysByClashId, setKeysByClashId] = useState<Record<string, string>>(
    {},
  );
  const selectedKey = keysByClashId[clash.id] ?? clash.resolution?.choice;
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
        subtitle={describeClashContext(clash)}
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
            onPress={() => setKeysByClashId({[clash.id]: option.key})}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: 10, marginTop: spacing.sm},
});
