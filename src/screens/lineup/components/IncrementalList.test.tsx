import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';

import {
  installFakeFrames,
  renderPendingFrames,
} from '../../../../tests/support/fakeFrames';
import {IncrementalList} from './IncrementalList';

const ROWS = Array.from({length: 100}, (_, index) => `Row ${index}`);

async function renderList(props) {
  render(
    <IncrementalList
      data={ROWS}
      renderItem={({item}) => <Text>{item}</Text>}
      {...props}
    />,
  );
  await renderPendingFrames();
}

beforeEach(installFakeFrames);

it('has every row after the last step', async () => {
  const ref = createRef();

  await renderList({ref});

  expect(ref.current.props.data).toEqual(ROWS);
});

it('replaces the placeholders with rows', async () => {
  await renderList({renderPlaceholder: () => null});

  expect(screen.getByText('Row 0')).toBeOnTheScreen();
});
