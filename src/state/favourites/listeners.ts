import type {ListenerContext} from '../listenerContext';

export function startFavouritesListeners(_context: ListenerContext): void {}
