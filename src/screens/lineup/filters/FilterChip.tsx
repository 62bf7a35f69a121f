import type {ReactElement} from 'react';

import type {FilterOption} from '../../../../domain/lineup/filterOptions';
import {formatCount, formatInteger} from '../../../../domain/text/textFormat';
import {Chip} from '../../../components/Chip';

interface FilterChipProps {
  option: FilterOption;
  onToggle(value: string): void;
}

export function FilterChip({
  option: {value, label, setCount, isSelected},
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
}
