import {screen} from '@testing-library/react-native';

import {
  buildLineupPack,
  SUNDAY,
} from '../../../../tests/support/lineupBuilders';
import {
  listArtistNames,
  pressControl,
  renderLineup,
} from '../../../../tests/support/renderLineup';

const PACK = buildLineupPack([
  {name: 'Mara Volt', genres: ['Techno']},
  {name: 'Odd Hours', genres: ['Rock']},
  {name: 'Velvet Harbour', genres: ['Indie']},
  {name: 'Late Buses', genres: ['Soul'], date: SUNDAY},
]);

it('lists the sets of any selected genre', async () => {
  await renderLineup(PACK);

  await pressControl('checkbox', 'Indie, 1 set');
  await pressControl('checkbox', 'Techno, 1 set');

  expect(listArtistNames()).toEqual(['Mara Volt', 'Velvet Harbour']);
});

it('clears every genre in one tap', async () => {
  await renderLineup(PACK);
  await pressControl('checkbox', 'Indie, 1 set');
  await pressControl('checkbox', 'Techno, 1 set');

  await pressControl('button', 'Clear all filters');

  expect(listArtistNames()).toEqual([
    'Mara Volt',
    'Odd Hours',
    'Velvet Harbour',
  ]);
});

it('leads from a day without the genre to a day that has it', async () => {
  await renderLineup(PACK);
  await pressControl('checkbox', 'Indie, 1 set');
  await pressControl('radio', 'Sun 27');

  await pressControl('button', 'Show Saturday 26');

  expect(listArtistNames()).toEqual(['Velvet Harbour']);
});

it('shows no chips for a lineup without genres', async () => {
  await renderLineup(buildLineupPack([{name: 'Odd Hours'}]));

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Star Odd Hours');
});
