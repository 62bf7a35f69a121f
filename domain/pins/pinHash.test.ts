import {buildMeetPin} from '../../tests/support/pinBuilders';
import {hashPin} from './pinHash';

it.each([
  {id: 'next-pin'},
  {lat: 0},
  {lng: 0},
  {note: ''},
  {meetAt: null},
  {createdAt: 0},
])('changes with %j', fields => {
  expect(hashPin(buildMeetPin(fields))).not.toBe(hashPin(buildMeetPin()));
});
