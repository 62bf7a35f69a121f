import type {ListenerContext} from '../listenerContext';

export function startPinsListeners(_context: ListenerContext): void {}
