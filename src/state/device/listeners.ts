import {SECOND_MS} from '../../../domain/time/units';
import type {Unsubscribe} from '../../services/subscription';
import type {ListenerContext} from '../listenerContext';
import {
  batteryChanged,
  clockTicked,
  connectionChanged,
  foregroundChanged,
  selectIsForeground,
  selectIsOnline,
  selectServerOffsetMs,
} from './slice';
import {checkPermissions} from './thunks';

const CLOCK_TICK_INTERVAL_MS = 10 * SECOND_MS;

function startClockTicks({
  services: {clock},
  dispatch,
}: ListenerContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function tickClock(): void {
    const nowMs = clock.getNowMs();
    timer = setTimeout(
      tickClock,
      CLOCK_TICK_INTERVAL_MS - (nowMs % CLOCK_TICK_INTERVAL_MS),
    );
    dispatch(clockTicked(nowMs));
  }
  tickClock();
  return () => clearTimeout(timer);
}

export function startDeviceListeners(context: ListenerContext): void {
  const {
    services,
    dispatch,
    watchState,
    startListening,
    startTask,
    addCleanup,
  } = context;

  watchState(selectServerOffsetMs, serverOffsetMs => {
    services.clock.setServerOffsetMs(serverOffsetMs);
    return startClockTicks(context);
  });

  // iOS sends no events to a suspended app, so a resume subscribes again to read the current values.
  watchState(selectIsForeground, () =>
    services.network.subscribe(isOnline =>
      dispatch(connectionChanged(isOnline)),
    ),
  );
  watchState(selectIsForeground, () =>
    services.battery.subscribe(percent => dispatch(batteryChanged(percent))),
  );
  addCleanup(
    services.foreground.subscribe(isForeground => {
      dispatch(clockTicked(services.clock.getNowMs()));
      dispatch(foregroundChanged(isForeground));
      startTask('checkPermissions', () => dispatch(checkPermissions()));
    }),
  );

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect: () => services.connection.restartStreams(),
  });
}
