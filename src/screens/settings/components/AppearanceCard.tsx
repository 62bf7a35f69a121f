import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {useSetting} from '../useSetting';
import {ChoiceRow} from './ChoiceRow';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function AppearanceCard(): ReactElement {
  const [appearance, setAppearance] = useSetting('appearance');
  return (
    <Card>
      <ChoiceRow
        icon="theme-light-dark"
        title="Appearance"
        subtitle="Light is easier to read in the sun"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
    </Card>
  );
}
