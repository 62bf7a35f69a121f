import {expect, type Locator, type Page} from '@playwright/test';

import type {ConnectionState} from '../../../dev/preview/device/connection';
import type {LatLng} from '../../../domain/geo/coordinates';
import type {
  BluetoothState,
  PermissionKind,
  PermissionStatus,
} from '../../../src/services/deviceServices';
import {NETWORK_ERROR, watchConsoleErrors} from './consoleErrors';

const LONG_PRESS_DURATION_MS = 900;

/** One phone. Its controls call the `Preview` object of dev/preview/preview.ts. */
export class Phone {
  readonly page: Page;
  readonly consoleErrors: ReturnType<typeof watchConsoleErrors>;

  constructor(page: Page) {
    this.page = page;
    this.consoleErrors = watchConsoleErrors(page);
  }

  async waitUntilLaunched() {
    await this.page.waitForFunction(
      () => window.preview?.device.display.isSplashVisible.getValue() === false,
    );
  }

  /** Waits for pending storage writes first. `page.reload()` kills the app without waiting. */
  async relaunchApp() {
    await this.page.evaluate(() => window.preview.store.flushStorage());
    await this.page.reload();
    await this.waitUntilLaunched();
  }

  async closeApp() {
    await this.page.evaluate(() => window.preview?.closeBackend());
    // The SDK ends its stream with a beacon, which outlives a navigation but not its browser context.
    await this.page.goto('about:blank');
    await this.page.context().close();
  }

  async enterDisplayName(displayName: string) {
    await this.page
      .getByRole('textbox', {name: 'What should friends call you?'})
      .fill(displayName);
    await this.page.getByRole('button', {name: 'Continue'}).click();
  }

  async selectFestival(festivalName: string) {
    await this.page
      .getByRole('button', {name: new RegExp(`^${festivalName}`)})
      .click();
    await this.page.getByRole('tab', {name: 'Settings'}).waitFor();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();
  }

  async longPress(locator: Locator, position?: {x: number; y: number}) {
    await locator.click({delay: LONG_PRESS_DURATION_MS, position});
  }

  async setConnection(state: ConnectionState) {
    if (state !== 'online') {
      this.consoleErrors.allowError(NETWORK_ERROR);
    }
    await this.page.evaluate(
      value => window.preview.device.connectionState.setValue(value),
      state,
    );
  }

  /** The app receives `point` at once. Null simulates having no fix. */
  async setPosition(point: (LatLng & {accuracyM?: number}) | null) {
    await this.page.evaluate(
      value =>
        window.preview.device.location.jumpToPoint(value, value?.accuracyM),
      point,
    );
  }

  async moveToStage(stageName: string) {
    const {stages} = await this.getFestivalPack();
    const centroid = stages.find(({name}) => name === stageName)?.centroid;
    expect(centroid, `centroid of stage "${stageName}"`).toBeTruthy();
    await this.setPosition(centroid);
  }

  async setBattery(percent: number) {
    await this.page.evaluate(
      value => window.preview.device.battery.setValue(value),
      percent,
    );
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      value => window.preview.device.foreground.setValue(value),
      isForeground,
    );
  }

  async setPermission(kind: PermissionKind, status: PermissionStatus) {
    await this.page.evaluate(
      value => window.preview.device.setPermission(value.kind, value.status),
      {kind, status},
    );
  }

  async setBluetoothState(state: BluetoothState) {
    await this.page.evaluate(
      value => window.preview.device.bluetooth.state.setValue(value),
      state,
    );
  }

  /** Applies to every open phone of the test. 0.1 m pairs, 0.5 m is very close, and 50 m is out of range. */
  async setBluetoothDistance(distanceM: number) {
    await this.page.evaluate(
      value => window.preview.device.radio.setDistance(value),
      distanceM,
    );
  }

  async openLink(url: string) {
    await this.page.evaluate(
      value => window.preview.device.links.receiveUrl(value),
      url,
    );
  }

  /** Waits for a notification whose title or body contains `text`, and presses it. */
  async pressNotification(text: string) {
    const notification = await this.page.waitForFunction(
      value =>
        window.preview.device.notifications.shown
          .getValue()
          .findLast(({title, body}) => `${title}\n${body}`.includes(value)),
      text,
    );
    await notification.evaluate(value =>
      window.preview.device.notifications.pressNotification(value),
    );
  }

  /** Waits until the account exists on the server. */
  async getAccount(): Promise<{uid: string; friendCode: string}> {
    const account = await this.page.waitForFunction(() =>
      window.preview.getAccount(),
    );
    return account.jsonValue();
  }

  getFestivalPack() {
    return this.page.evaluate(() => window.preview.getPack());
  }

  getPosition = () => this.readValue('location', 'coordinates');
  getGpsWatch = () => this.readValue('location', 'activeWatch');
  getShownNotifications = () => this.readValue('notifications', 'shown');
  getScheduledNotifications = () =>
    this.readValue('notifications', 'scheduled');
  getSharedTexts = () => this.readValue('share', 'sharedTexts');
  getCopiedTexts = () => this.readValue('share', 'copiedTexts');
  getOpenedUrls = () => this.readValue('links', 'openedUrls');
  getBluetoothScan = () => this.readValue('bluetooth', 'activeScan');
  getAdvertisedUuid = () => this.readValue('bluetooth', 'advertisedUuid');
  isSharingInBackground = () =>
    this.readValue('backgroundSharing', 'isRunning');
  isKeptAwake = () => this.readValue('display', 'isKeptAwake');

  private readValue(serviceName: string, valueName: string) {
    return this.page.evaluate(
      names =>
        window.preview.device[names.serviceName][names.valueName].getValue(),
      {serviceName, valueName},
    );
  }
}
