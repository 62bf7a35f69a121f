import type {ListenerContext} from '../listenerContext';

export function startStatsListeners(_context: ListenerContext): void {}
