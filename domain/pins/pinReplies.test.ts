import {parseTime} from '../../tests/support/festivalBuilders';
import {createWalk} from '../geo/walking';
import {describeReply, getProgressUpdate} from './pinReplies';

const REPLY = {
  status: 'enRoute',
  walkMinutes: 5,
  at: parseTime('19:00'),
} as const;

describe('describeReply', () => {
  it.each([
    ['19:10', 'On the way · 5 min'],
    ['19:11', 'On the way'],
  ])('at %s reads %j', (time, expected) => {
    expect(describeReply(REPLY, parseTime(time))).toBe(expected);
  });
});

describe('getProgressUpdate', () => {
  function getUpdate(time, distanceM) {
    return getProgressUpdate(
      REPLY,
      parseTime('19:30'),
      createWalk(distanceM, false),
      parseTime(time),
    );
  }

  it('reports new minutes', () => {
    expect(getUpdate('19:01', 280)).toEqual({
      status: 'enRoute',
      walkMinutes: 4,
      at: parseTime('19:01'),
    });
  });

  it('reports at most once a minute', () => {
    expect(getUpdate('19:00:59', 280)).toBeNull();
  });

  it('does not repeat unchanged minutes within 5 minutes', () => {
    expect(getUpdate('19:04', 360)).toBeNull();
  });

  it('confirms unchanged minutes after 5 minutes', () => {
    expect(getUpdate('19:05', 360).at).toBe(parseTime('19:05'));
  });

  it.each([
    ['19:14', 'enRoute'],
    ['19:15', 'arrived'],
  ])('gives a user at the pin at %s the status %s', (time, expected) => {
    expect(getUpdate(time, 10).status).toBe(expected);
  });
});
