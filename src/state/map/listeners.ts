import type {ListenerContext} from '../listenerContext';

export function startMapListeners(_context: ListenerContext): void {}
