import {MINUTE_MS} from '../../../domain/time/units';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {advanceTime, launchAppAtFestival} from '../../../tests/support/testApp';
import {serverOffsetMeasured} from '../device/slice';
import {toggleFavourite} from '../favourites/thunks';

let app;

/** Schedules one reminder, for 19:50. */
beforeEach(async () => {
  app = await launchAppAtFestival({nowMs: parseTime('19:45')});
  app.store.dispatch(toggleFavourite('velvet-harbour-set'));
  await advanceTime();
});

function listTriggerTimes() {
  return app.services.notifications.scheduled
    .getValue()
    .map(({triggerAt}) => triggerAt);
}

it.each([0, 14])(
  'keeps a notification that is %i minutes overdue',
  async overdueMinutes => {
    await advanceTime((5 + overdueMinutes) * MINUTE_MS);

    expect(listTriggerTimes()).toEqual([parseTime('19:50')]);
  },
);

it('cancels a notification that is 15 minutes overdue on resume', async () => {
  jest.setSystemTime(parseTime('20:05'));

  app.services.foreground.setValue(true);
  await advanceTime();

  expect(listTriggerTimes()).toEqual([]);
});

it('reschedules when the phone clock is found to be 20 minutes fast', async () => {
  app.store.dispatch(serverOffsetMeasured(-20 * MINUTE_MS));
  await advanceTime();

  expect(listTriggerTimes()).toEqual([parseTime('20:10')]);
});
