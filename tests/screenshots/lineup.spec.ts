import {navigationRequested} from '../../src/state/navigation/slice';
import {captureScreen} from '../e2e/support/captureScreen';
import {test} from '../e2e/support/fixtures';
import {
  getSetButton,
  enterSearchQuery,
  showLineupView,
} from '../e2e/support/lineupScreen';

test.use({festivalTime: '2027-06-26T19:41'});

async function openPhoneWithClash(openPhone) {
  const phone = await openPhone();
  const {page} = phone;
  for (const actName of ['Velvet Harbour', 'Nørrebro Øst', 'Paper Lanterns']) {
    await enterSearchQuery(page, actName);
    await page
      .getByRole('checkbox', {name: `Star ${actName}`})
      .first()
      .click();
  }
  await enterSearchQuery(page, '');
  await page.getByRole('textbox').blur();
  await page.getByRole('status').waitFor({state: 'hidden'});
  return phone;
}

function toggleChip(container, name) {
  return container.getByRole('checkbox', {name: `${name}, `}).click();
}

test('list', async ({openPhone}) => {
  const phone = await openPhoneWithClash(openPhone);
  await captureScreen(phone, 'lineup-list');

  await toggleChip(phone.page, 'Indie');
  await captureScreen(phone, 'lineup-list-filtered');
});

test('search', async ({openPhone}) => {
  const phone = await openPhone();
  await toggleChip(phone.page, 'Indie');

  await enterSearchQuery(phone.page, 'velvt');
  await captureScreen(phone, 'lineup-search');

  await enterSearchQuery(phone.page, 'norrebro');
  await captureScreen(phone, 'lineup-search-hidden');

  await enterSearchQuery(phone.page, 'zzqxw');
  await captureScreen(phone, 'lineup-search-empty');
});

test('filters', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.page.getByRole('button', {name: 'Filters'}).click();
  await toggleChip(phone.page.getByRole('dialog'), 'Punk');
  await captureScreen(phone, 'lineup-filters');

  await toggleChip(phone.page.getByRole('dialog'), 'Foundry');
  await phone.page.getByRole('button', {name: 'No sets match'}).click();
  await captureScreen(phone, 'lineup-list-empty');
});

test('grid', async ({openPhone}) => {
  const phone = await openPhoneWithClash(openPhone);
  await showLineupView(phone.page, 'Grid');
  await captureScreen(phone, 'lineup-grid');

  await showLineupView(phone.page, 'List');
  await toggleChip(phone.page, 'Indie');
  await showLineupView(phone.page, 'Grid');
  await captureScreen(phone, 'lineup-grid-filtered');
});

test('set details', async ({openPhone}) => {
  const phone = await openPhoneWithClash(openPhone);
  const {page} = phone;
  await enterSearchQuery(page, 'Velvet Harbour');
  await getSetButton(page, 'Velvet Harbour').first().click();
  await captureScreen(phone, 'set-details');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await enterSearchQuery(page, 'Saint Marlowe');
  await getSetButton(page, 'Saint Marlowe').first().click();
  await captureScreen(phone, 'set-details-cancelled');

  await page.evaluate(
    action => window.preview.store.dispatch(action),
    navigationRequested({screen: 'SetDetails', setId: 'removed-set'}),
  );
  await captureScreen(phone, 'set-details-missing');
});
