import {memo, type ReactElement} from 'react';

import type {FilterOption} from '../../../../domain/lineup/filterOptions';
import {formatCount, formatInteger} from '../../../../domain/text/textFormat';
import {Chip} from '../../../components/Chip';

interface FilterChipProps extends FilterOption {
  onToggle(value: string): void;
}

export const FilterChip = memo(function FilterChipContent({
  value,
  label,
  setCount,
  isSelected,
  onToggle,
}: FilterChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label={`${label} · ${formatInteger(setCount)}`}
      accessibilityLabel={`${label}, ${formatCount(setCount, 'set')}`}
      isSelected={isSelected}
      onPress={() => onToggle(value)}
    />
  );
});
