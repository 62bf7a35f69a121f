import {useState, type ReactElement} from 'react';

import type {FestivalPack} from '../../../domain/festival/schemas';
import {SECOND_MS} from '../../../domain/time/units';
import {getStartPoint} from '../../fakes/fakeWalking';
import type {PreviewDevice} from '../device/previewDevice';
import {useObservableValue} from '../useObservableValue';

const CENTRAL_LONDON = {lat: 51.5074, lng: -0.1278};

interface PositionSectionProps {
  device: PreviewDevice;
  pack: FestivalPack;
}

export function PositionSection({
  device: {backgroundSharing, location},
  pack,
}: PositionSectionProps): ReactElement {
  const [stageId, setStageId] = useState('');
  const coordinates = useObservableValue(location.coordinates);
  const watch = useObservableValue(location.activeWatch);
  const isSessionRunning = useObservableValue(backgroundSharing.isRunning);
  const stages = pack.stages.filter(({centroid}) => centroid !== null);
  const stage = stages.find(({id}) => id === stageId) ?? stages[0];
  const destination = stage?.centroid;

  return (
    <section>
      <h2>Position</h2>
      {destination && (
        <div className="panel-row">
          <select
            aria-label="Destination"
            value={stage.id}
            onChange={event => setStageId(event.target.value)}>
            {stages.map(({id, name}) => (
              <option key={id} value={id} label={name} />
            ))}
          </select>
          <button onClick={() => location.jumpToPoint(destination)}>
            Jump
          </button>
          <button onClick={() => location.walkToPoint(pack, destination)}>
            Walk
          </button>
        </div>
      )}
      <div className="panel-row">
        <button onClick={() => location.jumpToPoint(getStartPoint(pack))}>
          Start point
        </button>
        <button onClick={() => location.jumpToPoint(CENTRAL_LONDON)}>
          Far away
        </button>
        <button onClick={() => location.jumpToPoint(null)}>No fix</button>
      </div>
      <p>
        {coordinates
          ? `${coordinates.lat.toFixed(5)}, ${coordinates.lng.toFixed(5)}`
          : 'No fix'}
        {' · '}
        {watch ? `GPS every ${watch.intervalMs / SECOND_MS} s` : 'GPS off'}
      </p>
      {isSessionRunning && (
        <div className="panel-row">
          <span>Notification</span>
          <button onClick={() => backgroundSharing.pressStop()}>
            Stop sharing
          </button>
        </div>
      )}
    </section>
  );
}
