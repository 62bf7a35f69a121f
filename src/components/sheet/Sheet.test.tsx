import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';

import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {launchAppAtFestival} from '../../../tests/support/testApp';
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
