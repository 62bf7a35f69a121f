import {fireEvent, screen, within} from '@testing-library/react-native';

import {buildLineupPack} from '../../../../tests/support/lineupBuilders';
import {
  listArtistNames,
  pressControl,
  renderLineup,
} from '../../../../tests/support/renderLineup';

const PACK = buildLineupPack([
  {name: 'Velvet Harbour'},
  {name: 'Odd Hours', stage: 'Foundry'},
]);

async function openSheet(pack, options = {}) {
  await renderLineup(pack, options);
  await pressControl('button', 'Filters');
}

function listOptionLabels() {
  const sheet = screen.getAllByLabelText('Filters').at(-1);
  return within(sheet)
    .getAllByLabelText(/, \d+ sets?$/)
    .map(chip => chip.props.accessibilityLabel);
}

it('filters the list by stage', async () => {
  await openSheet(PACK);

  await pressControl('checkbox', 'Foundry, 1 set');
  await pressControl('button', 'Show 1 set');

  expect(listArtistNames()).toEqual(['Odd Hours']);
});

it('filters the list to the sets that friends starred', async () => {
  await openSheet(PACK, {friendSetIds: ['Odd Hours']});

  await pressControl('switch', 'Only sets my friends starred');
  await pressControl('button', 'Show 1 set');

  expect(listArtistNames()).toEqual(['Odd Hours']);
});

it('disables the friends filter while no friend has shared a star', async () => {
  await openSheet(PACK);

  expect(screen.getByRole('switch')).toBeDisabled();
});

it('clears every filter', async () => {
  await openSheet(PACK);
  await pressControl('checkbox', 'Foundry, 1 set');

  await pressControl('button', 'Clear all');

  expect(screen.getByRole('button', {name: 'Show 2 sets'})).toBeOnTheScreen();
});

describe('with 178 genres and 94 stages', () => {
  const LARGE_PACK = buildLineupPack(
    Array.from({length: 178}, (_, index) => ({
      name: `Act ${index}`,
      stage: `Stage ${index % 94}`,
      genres: [`Genre ${index}`],
    })),
  );

  it('starts with 14 of each', async () => {
    await openSheet(LARGE_PACK);

    expect(listOptionLabels()).toHaveLength(28);
  });

  it('shows 40 more genres on request', async () => {
    await openSheet(LARGE_PACK);

    await pressControl('button', 'Genres: show more');

    expect(listOptionLabels()).toHaveLength(68);
  });

  it('finds any genre or stage by name', async () => {
    await openSheet(LARGE_PACK);

    fireEvent.changeText(screen.getByLabelText('Find a genre or stage'), '93');

    expect(listOptionLabels()).toEqual(['Genre 93, 1 set', 'Stage 93, 1 set']);
  });
});
