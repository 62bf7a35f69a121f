import {type TurboModule, TurboModuleRegistry} from 'react-native';

// Codegen requires the name `Spec` and the default export.
interface Spec extends TurboModule {
  /** Replaces the current advertisement. Also resolves when a later call supersedes this one. */
  startAdvertising(serviceUuid: string): Promise<void>;
  stopAdvertising(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BleAdvertiser');
