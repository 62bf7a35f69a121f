import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  buildLineupPack,
  FRIDAY,
  SATURDAY,
  SUNDAY,
} from '../../../tests/support/lineupBuilders';
import {advanceTime, launchAppAtFestival} from '../../../tests/support/testApp';
import {MINUTE_MS} from '../../../domain/time/units';
import {selectCurrentDay, selectShownDay} from './daySelectors';
import {showDay} from './thunks';

const pack = buildLineupPack(
  [FRIDAY, SATURDAY, SUNDAY].map(date => ({name: date, date})),
);

function getShownDate({store}) {
  return selectShownDay(store.getState())?.date;
}

function resumeAt({services}, timeMs) {
  services.foreground.setValue(false);
  jest.setSystemTime(timeMs);
  services.foreground.setValue(true);
}

it('shows Friday at 01:30 on Saturday', async () => {
  const nowMs = Date.parse('2027-06-26T01:30+01:00');

  expect(getShownDate(await launchAppAtFestival({pack, nowMs}))).toBe(FRIDAY);
});

it('treats 02:00 after the last day as that day', async () => {
  const nowMs = Date.parse('2027-06-28T02:00+01:00');
  const {store} = await launchAppAtFestival({pack, nowMs});

  expect(selectCurrentDay(store.getState())?.date).toBe(SUNDAY);
});

it('moves to the next day at the day boundary', async () => {
  const nowMs = parseTime('05:59', FRIDAY);
  const app = await launchAppAtFestival({pack, nowMs});

  await advanceTime(MINUTE_MS);

  expect(getShownDate(app)).toBe(SATURDAY);
});

it('keeps a chosen day when the app resumes on the same day', async () => {
  const app = await launchAppAtFestival({pack});
  app.store.dispatch(showDay(FRIDAY));

  resumeAt(app, parseTime('23:00'));

  expect(getShownDate(app)).toBe(FRIDAY);
});

it('replaces a chosen day when the app resumes on a later day', async () => {
  const app = await launchAppAtFestival({pack});
  app.store.dispatch(showDay(FRIDAY));

  resumeAt(app, parseTime('10:00', SUNDAY));

  expect(getShownDate(app)).toBe(SUNDAY);
});
