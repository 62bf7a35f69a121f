import type {ReactElement} from 'react';

import type {Stage} from '../../../../domain/festival/schemas';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppDispatch} from '../../../hooks/store';
import {navigationRequested} from '../../../state/navigation/slice';

interface StageChipsProps {
  label: string;
  stages: Stage[];
  onNavigate(): void;
}

export function StageChips({
  label,
  stages,
  onNavigate,
}: StageChipsProps): ReactElement | null {
  const dispatch = useAppDispatch();

  function showOnMap(stageId: string): void {
    onNavigate();
    dispatch(
      navigationRequested({screen: 'Map', selection: {kind: 'stage', stageId}}),
    );
  }

  if (stages.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={label} />
      <ChipRow overflow="wrap">
        {stages.map(({id, name}) => (
          <Chip
            key={id}
            icon="map-marker-outline"
            label={name}
            accessibilityLabel={`Show ${name} on the map`}
            onPress={() => showOnMap(id)}
          />
        ))}
      </ChipRow>
    </>
  );
}
