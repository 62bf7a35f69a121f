import {listUtcOffsets} from './utcOffsets';

it.each([
  ['Europe/London', '2027-03-28T01:00Z', 60],
  ['Europe/London', '2027-10-31T01:00Z', 0],
  ['America/Los_Angeles', '2027-11-07T09:00Z', -480],
])('finds the transition of %s at %s', (timezone, time, offsetMinutes) => {
  expect(listUtcOffsets(timezone, '2027-06-25')).toContainEqual({
    from: Date.parse(time),
    offsetMinutes,
  });
});

it('lists one offset for a zone without daylight saving', () => {
  const offsets = listUtcOffsets('Asia/Kolkata', '2027-06-25');

  expect(offsets.map(offset => offset.offsetMinutes)).toEqual([330]);
});
