import type {ReactElement} from 'react';

import {ListRow, type ListRowProps} from './ListRow';
import {SwitchIndicator} from './SwitchIndicator';
import {Touchable} from './Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it can be hit with one thumb. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle ?? undefined}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}
