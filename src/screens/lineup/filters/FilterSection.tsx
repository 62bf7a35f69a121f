import {type ReactElement, useState} from 'react';

import type {FilterOption} from '../../../../domain/lineup/filterOptions';
import {joinDetails} from '../../../../domain/text/textFormat';
import {Button} from '../../../components/Button';
import {ChipRow} from '../../../components/ChipRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {FilterChip} from './FilterChip';

export const INITIAL_OPTION_COUNT = 14;
const PAGE_OPTION_COUNT = 40;

interface FilterSectionProps {
  title: string;
  options: readonly FilterOption[];
  onToggle(value: string): void;
}

/** Shows a long list of options a page at a time. A selected option is always shown. */
export function FilterSection({
  title,
  options,
  onToggle,
}: FilterSectionProps): ReactElement | null {
  const [maxCount, setMaxCount] = useState(INITIAL_OPTION_COUNT);
  if (options.length === 0) {
    return null;
  }
  const shownOptions = options.filter(
    (option, index) => index < maxCount || option.isSelected,
  );
  const hiddenCount = options.length - shownOptions.length;
  return (
    <>
      <SectionLabel
        label={joinDetails([
          title,
          hiddenCount > 0 && `${shownOptions.length} of ${options.length}`,
        ])}
      />
      <ChipRow overflow="wrap">
        {shownOptions.map(option => (
          <FilterChip key={option.value} {...option} onToggle={onToggle} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`${hiddenCount} more`}
            accessibilityLabel={`${title}: show more`}
            variant="text"
            size="compact"
            icon="chevron-down"
            onPress={() => setMaxCount(maxCount + PAGE_OPTION_COUNT)}
          />
        )}
      </ChipRow>
    </>
  );
}
