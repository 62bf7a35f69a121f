import {setImmediate as flushPromises} from 'node:timers/promises';

import {Linking} from 'react-native';

import {createLinkService} from './linkService';

jest.mock('react-native', () => ({
  Linking: {addEventListener: jest.fn(), getInitialURL: jest.fn()},
}));

async function launchWithUrl(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  const links = createLinkService();
  await flushPromises();
  return links;
}

it('delivers the launch URL to a listener that subscribes later', async () => {
  const links = await launchWithUrl('pennant://launch');
  const listener = jest.fn();

  links.onIncomingUrl(listener);

  expect(listener.mock.calls).toEqual([['pennant://launch']]);
});

it('does not repeat the launch URL for a second subscription', async () => {
  const links = await launchWithUrl('pennant://launch');
  const unsubscribe = links.onIncomingUrl(jest.fn());
  unsubscribe();
  const listener = jest.fn();

  links.onIncomingUrl(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a URL that is opened while the app runs', async () => {
  const links = await launchWithUrl(null);
  const listener = jest.fn();
  links.onIncomingUrl(listener);
  const [, onUrl] = Linking.addEventListener.mock.lastCall;

  onUrl({url: 'pennant://later'});

  expect(listener.mock.calls).toEqual([['pennant://later']]);
});

it('delivers the launch URL once when it first arrives as an event', async () => {
  Linking.getInitialURL.mockResolvedValue('pennant://launch');
  const listener = jest.fn();
  createLinkService().onIncomingUrl(listener);
  const [, onUrl] = Linking.addEventListener.mock.lastCall;

  onUrl({url: 'pennant://launch'});
  await flushPromises();

  expect(listener.mock.calls).toEqual([['pennant://launch']]);
});
