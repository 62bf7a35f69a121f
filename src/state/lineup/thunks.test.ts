import {buildLineupPack} from '../../../tests/support/lineupBuilders';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {selectToast} from '../toast/slice';
import {openStreamingLink, shareSet} from './thunks';

const pack = buildLineupPack([
  {name: 'Odd Hours', streamingUrl: 'https://example.com/odd'},
]);

it('shows an error when no app opens the streaming link', async () => {
  const {store, services} = await launchAppAtFestival({pack});
  jest
    .spyOn(services.links, 'openUrl')
    .mockRejectedValue(new Error('no handler'));

  await store.dispatch(openStreamingLink('Odd Hours'));

  expect(selectToast(store.getState())?.message).toBe(
    'Couldn’t open that link.',
  );
});

it('shows an error when the share sheet fails', async () => {
  const {store, services} = await launchAppAtFestival({pack});
  jest
    .spyOn(services.share, 'shareText')
    .mockRejectedValue(new Error('no activity'));

  await store.dispatch(shareSet('Odd Hours'));

  expect(selectToast(store.getState())?.message).toBe(
    'Couldn’t share this set. Try again.',
  );
});
