import type {ListenerContext} from '../listenerContext';

export function startSharingListeners(_context: ListenerContext): void {}
