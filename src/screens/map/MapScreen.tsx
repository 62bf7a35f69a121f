import {type ReactElement, startTransition, useEffect, useState} from 'react';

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
  // Unlike DeferredMount, a transition shows the overview without waiting for the tiles and markers.
  const [isMapMounted, setIsMapMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMapMounted(true)), []);
  return (
    <>
      {scene ? (
        isMapMounted && <GroundsMap key={sceneKey} scene={scene} />
      ) : (
        <NoGroundsView />
      )}
      <SelectionSheet />
      <MeetPinSheets />
    </>
  );
}
