import type {ReactElement} from 'react';

import type {ChoiceScope} from '../../../domain/timeline/clashOptions';
import type {ClashChoice} from '../../../domain/timeline/clashResolution';
import {describeRelatedClashes} from '../../../domain/timeline/clashText';
import type {PlanClash} from '../../../domain/timeline/planModel';
import {SwitchRow} from '../SwitchRow';

interface ChoiceScopeSwitchProps {
  clash: PlanClash;
  choice: ClashChoice | null;
  scope: ChoiceScope;
  onChange(scope: ChoiceScope): void;
}

/** Renders nothing when neither set has another undecided clash. */
export function ChoiceScopeSwitch({
  clash,
  choice,
  scope,
  onChange,
}: ChoiceScopeSwitchProps): ReactElement | null {
  const subtitle = describeRelatedClashes(clash, choice);
  if (subtitle === null) {
    return null;
  }
  return (
    <SwitchRow
      title="Use for its other clashes"
      subtitle={subtitle}
      isOn={scope === 'set'}
      onChange={isOn => onChange(isOn ? 'set' : 'clash')}
    />
  );
}
