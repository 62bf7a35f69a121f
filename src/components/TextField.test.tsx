import {fireEvent, render, screen} from '@testing-library/react-native';

import {TextField} from './TextField';

function buildField(value) {
  return <TextField label="Note" value={value} onChangeText={() => {}} />;
}

function typeTexts(texts) {
  render(buildField(''));
  texts.forEach(text =>
    fireEvent.changeText(screen.getByLabelText('Note'), text),
  );
}

it('keeps typed characters when an earlier value arrives late', () => {
  typeTexts(['O', 'Oa', 'Oak']);

  screen.rerender(buildField('O'));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Oak');
});

it('shows a value that the parent sets', () => {
  typeTexts(['O']);

  screen.rerender(buildField('At the bar'));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('At the bar');
});
