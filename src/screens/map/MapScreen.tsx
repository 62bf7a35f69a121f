import type {ReactElement} from 'react';

import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {selectMapScene} from '../../state/map/sceneSelectors';
import {GroundsMap} from './components/GroundsMap';
import {NoGroundsView} from './components/NoGroundsView';
import {MeetPinSheets} from './pins/MeetPinSheets';
import {SelectionSheet} from './sheets/SelectionSheet';

export function MapScreen(): ReactElement {
  const {festival} = useFestivalPack();
  const scene = useAppSelector(selectMapScene);
  // The camera is in scene coordinates, whose origin depends on the bounds.
  const sceneKey = JSON.stringify([festival.id, festival.bounds]);
  return (
    <>
      {scene ? <GroundsMap key={sceneKey} scene={scene} /> : <NoGroundsView />}
      <SelectionSheet />
      <MeetPinSheets />
    </>
  );
}
