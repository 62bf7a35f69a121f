import type {ListenerContext} from '../listenerContext';

export function startBluetoothListeners(_context: ListenerContext): void {}
