import type {
  BackgroundSharingService,
  DisplayService,
  HapticKind,
  HapticsService,
  LinkService,
  ShareService,
} from '../../src/services/deviceServices';
import {
  createEmitter,
  createObservableValue,
  type ObservableValue,
} from './observable';

function appendItem<Item>(list: ObservableValue<Item[]>, item: Item): void {
  list.setValue([...list.getValue(), item]);
}

export interface FakeBackgroundSharing extends BackgroundSharingService {
  isRunning: ObservableValue<boolean>;
  pressStop(): void;
}

export function createFakeBackgroundSharing(): FakeBackgroundSharing {
  const isRunning = createObservableValue(false);
  const stopRequests = createEmitter<void>();
  return {
    isRunning,
    pressStop: stopRequests.emitValue,
    startSession: async () => isRunning.setValue(true),
    stopSession: async () => isRunning.setValue(false),
    onStopRequested: stopRequests.subscribe,
  };
}

export interface FakeLinks extends LinkService {
  openedUrls: ObservableValue<string[]>;
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const openedUrls = createObservableValue<string[]>([]);
  const incomingUrls = createEmitter<string>();
  return {
    openedUrls,
    receiveUrl: incomingUrls.emitValue,
    openUrl: async url => appendItem(openedUrls, url),
    onIncomingUrl: incomingUrls.subscribe,
  };
}

export interface FakeShare extends ShareService {
  sharedTexts: ObservableValue<string[]>;
  copiedTexts: ObservableValue<string[]>;
}

export function createFakeShare(): FakeShare {
  const sharedTexts = createObservableValue<string[]>([]);
  const copiedTexts = createObservableValue<string[]>([]);
  return {
    sharedTexts,
    copiedTexts,
    shareText: async text => appendItem(sharedTexts, text),
    copyText: text => appendItem(copiedTexts, text),
  };
}

export interface FakeHaptics extends HapticsService {
  triggeredKinds: ObservableValue<HapticKind[]>;
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredKinds = createObservableValue<HapticKind[]>([]);
  return {
    triggeredKinds,
    triggerHaptic: kind => appendItem(triggeredKinds, kind),
  };
}

export interface FakeDisplay extends DisplayService {
  isKeptAwake: ObservableValue<boolean>;
  isSplashVisible: ObservableValue<boolean>;
}

export function createFakeDisplay(): FakeDisplay {
  const isKeptAwake = createObservableValue(false);
  const isSplashVisible = createObservableValue(true);
  return {
    isKeptAwake,
    isSplashVisible,
    setKeepAwake: isKeptAwake.setValue,
    hideSplash: async () => isSplashVisible.setValue(false),
  };
}
