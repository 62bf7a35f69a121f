import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {
  installFakeFrames,
  renderNextFrame,
  renderPendingFrames,
} from '../../tests/support/fakeFrames';
import {IncrementalChildren} from './IncrementalChildren';

/** One child for each character of `keys`. */
function buildList(keys) {
  return (
    <IncrementalChildren batchSize={2}>
      {[...keys].map(key => (
        <Text key={key}>{key}</Text>
      ))}
    </IncrementalChildren>
  );
}

function joinMountedKeys() {
  return screen
    .getAllByRole('text')
    .map(text => text.props.children)
    .join('');
}

beforeEach(installFakeFrames);

it('mounts the first batch at once', () => {
  render(buildList('abcde'));

  expect(joinMountedKeys()).toBe('ab');
});

it('mounts one more batch in a frame', async () => {
  render(buildList('abcde'));

  await renderNextFrame();

  expect(joinMountedKeys()).toBe('abcd');
});

it('keeps the last child mounted when a child is inserted', async () => {
  render(buildList('abcd'));
  await renderPendingFrames();

  screen.rerender(buildList('axbcd'));

  expect(joinMountedKeys()).toBe('axbcd');
});
