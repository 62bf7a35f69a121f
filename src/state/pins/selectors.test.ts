import {buildMeetPin} from '../../../tests/support/pinBuilders';
import {
  dropPin,
  listActivePins,
  receivePins,
} from '../../../tests/support/pinsApp';
import {openRemoteFestival} from '../../../tests/support/sharingApp';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {openFestival} from '../festival/thunks';

let app;

beforeEach(async () => {
  app = await launchAppAtFestival({friends: [MINA]});
  await dropPin(app);
  await receivePins(app, [buildMeetPin()]);
  await openRemoteFestival(app);
});

it('shows no pin of the previous festival', () => {
  expect(listActivePins(app)).toEqual([]);
});

it('shows the pins again after a switch back', async () => {
  await app.store.dispatch(openFestival('harrowfield'));

  expect(listActivePins(app).map(pin => pin.ownerUid)).toEqual([
    'alex-uid',
    'mina-uid',
  ]);
});
