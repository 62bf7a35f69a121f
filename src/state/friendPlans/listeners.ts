import type {ListenerContext} from '../listenerContext';

export function startFriendPlansListeners(_context: ListenerContext): void {}
