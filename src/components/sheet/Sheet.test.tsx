import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';

import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {showToast} from '../../state/toast/slice';
import {Sheet} from './Sheet';

function InitialText({text, onPress}) {
  const [initialText] = useState(text);
  return <Text onPress={onPress}>{initialText}</Text>;
}

function SheetSequence() {
  const [label, setLabel] = useState('First');
  return (
    <Sheet key={label} label={label} onClose={jest.fn()}>
      <InitialText text={label} onPress={() => setLabel('Second')} />
    </Sheet>
  );
}

it('gives a sheet none of the state of the sheet that it replaces', async () => {
  await renderWithProviders(<SheetSequence />, await launchAppAtFestival());

  fireEvent.press(screen.getByText('First'));
  await advanceRenderedTime();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('moves the toast to the top of the screen', async () => {
  const app = await launchAppAtFestival();
  app.store.dispatch(showToast({message: 'Saved'}));

  await renderWithProviders(<SheetSequence />, app);

  const [toast] = screen.root.findAll(
    node => node.type === 'View' && node.props.role === 'status',
  );
  expect(toast).toHaveStyle({top: 8});
});
