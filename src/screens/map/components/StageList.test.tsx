import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildFestivalPack,
  buildStage,
} from '../../../../tests/support/festivalBuilders';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../../tests/support/renderApp';
import {launchAppAtFestival} from '../../../../tests/support/testApp';
import {StageList} from './StageList';

it('shows the smaller stages a page at a time', async () => {
  const stages = Array.from({length: 40}, (_, index) =>
    buildStage({id: `stage-${index}`, name: `Stage ${index}`}),
  );
  const pack = buildFestivalPack({stages, sets: []});
  await renderWithProviders(<StageList />, await launchAppAtFestival({pack}));

  fireEvent.press(screen.getByRole('button', {name: 'Show 16 more stages'}));
  await advanceRenderedTime();

  expect(screen.getAllByText(/^Stage \d+$/)).toHaveLength(32);
});
