import type {Position} from '../../domain/location/schemas';
import type {NavigationTarget} from './navigationTarget';
import type {Listener, Unsubscribe} from './subscription';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** Calls `listener` with the current value, possibly asynchronously, and then on every change. */
export interface Monitor<Value> {
  subscribe(listener: Listener<Value>): Unsubscribe;
}

export type PermissionKind = 'location' | 'bluetooth' | 'notifications';

/** `approximate` applies to location only. `blocked` can be changed only in the system settings. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'approximate' | 'blocked';

export interface PermissionsService {
  checkPermission(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationWatchOptions {
  intervalMs: number;
  accuracy: 'high' | 'reduced';
}

export interface LocationService {
  /**
   * One watch at a time. Delivers at most one position per `intervalMs`, the first without delay.
   * `Position.at` is on the phone's clock.
   */
  watchPosition(
    options: LocationWatchOptions,
    listener: Listener<Position>,
  ): Unsubscribe;
}

/** Keeps the app running with the screen locked while it shares positions. */
export interface BackgroundSharingService {
  /** Must be called while the app is in the foreground. */
  startSession(): Promise<void>;
  stopSession(): Promise<void>;
  /** The user pressed Stop sharing in the system notification. */
  onStopRequested(listener: () => void): Unsubscribe;
}

export type NotificationChannel = 'reminders' | 'lineup' | 'friends';

export interface LocalNotification {
  /** A notification with the same id replaces the earlier one. */
  id: string;
  channel: NotificationChannel;
  /** Plain text, as is `body`. */
  title: string;
  body: string;
  target: NavigationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: number;
}

export interface NotificationService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** `triggerAt` is on the phone's clock and must be in the future. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(ids: string[]): Promise<void>;
  /** Cancels every scheduled notification and removes every displayed one. */
  clearNotifications(): Promise<void>;
  /** Also delivers the press that launched the app. */
  onPress(listener: Listener<NavigationTarget>): Unsubscribe;
}

export type BluetoothState = 'on' | 'off' | 'unsupported';

export interface Advertisement {
  /** A lower-case 128-bit UUID. */
  serviceUuid: string;
  rssiDbm: number;
}

export interface BluetoothService {
  /** The first call can show the system permission prompt. */
  watchState(listener: Listener<BluetoothState>): Unsubscribe;
  /** One scan at a time. A null `serviceUuids` reports every advertised UUID. */
  scanAdvertisements(
    serviceUuids: string[] | null,
    listener: Listener<Advertisement>,
    onError: Listener<Error>,
  ): Unsubscribe;
  /** Replaces the current advertisement. */
  startAdvertising(serviceUuid: string): Promise<void>;
  stopAdvertising(): Promise<void>;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  /** Delivers incoming `pennant://` URLs, including the one that launched the app. */
  onIncomingUrl(listener: Listener<string>): Unsubscribe;
}

export interface ShareService {
  /** Also resolves when the user dismisses the share sheet. */
  shareText(text: string): Promise<void>;
  copyText(text: string): void;
}

export type HapticKind = 'tick' | 'pulse' | 'success';

export interface HapticsService {
  triggerHaptic(kind: HapticKind): void;
}

export interface DisplayService {
  setKeepAwake(isEnabled: boolean): void;
  hideSplash(): Promise<void>;
}

export interface CrashReporter {
  /** `operation` names the failed step. Reports hold no coordinates, names or codes. */
  reportError(error: unknown, operation: string): void;
}

export interface DeviceServices {
  appVersion: string;
  backgroundSharing: BackgroundSharingService;
  /** A whole percentage, or null when unknown. */
  battery: Monitor<number | null>;
  bluetooth: BluetoothService;
  display: DisplayService;
  /** True while the app is in the foreground. */
  foreground: Monitor<boolean>;
  haptics: HapticsService;
  links: LinkService;
  location: LocationService;
  /** True while the system reports a connection. Requests can still time out. */
  network: Monitor<boolean>;
  notifications: NotificationService;
  permissions: PermissionsService;
  share: ShareService;
  storage: KeyValueStorage;
}
