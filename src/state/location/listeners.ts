import type {ListenerContext} from '../listenerContext';

export function startLocationListeners(_context: ListenerContext): void {}
