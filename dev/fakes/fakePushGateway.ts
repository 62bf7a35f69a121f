import type {PushMessage} from '../../domain/push/schemas';
import type {PushGateway} from '../../src/services/backendServices';
import {createEmitter} from './observable';

export interface FakePushGateway extends PushGateway {
  deliverMessage(message: PushMessage): void;
}

/** Delivers in process, for tests that run without the emulators. */
export function createFakePushGateway(): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  return {
    deliverMessage: messages.emitValue,
    register: async () => 'in-process',
    onMessage: messages.subscribe,
  };
}
