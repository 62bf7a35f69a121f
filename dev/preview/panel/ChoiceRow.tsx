import type {ReactElement} from 'react';

import type {ObservableValue} from '../../fakes/observable';
import {useObservableValue} from '../useObservableValue';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceRowProps<Value> {
  label: string;
  choices: Choice<Value>[];
  selection: ObservableValue<Value>;
  onSelect?: (value: Value) => void;
}

export function ChoiceRow<Value>({
  label,
  choices,
  selection,
  onSelect = selection.setValue,
}: ChoiceRowProps<Value>): ReactElement {
  const selectedValue = useObservableValue(selection);
  return (
    <div className="panel-row" role="group" aria-label={label}>
      <span>{label}</span>
      {choices.map(choice => (
        <button
          key={choice.label}
          aria-pressed={choice.value === selectedValue}
          onClick={() => onSelect(choice.value)}>
          {choice.label}
        </button>
      ))}
    </div>
  );
}
