import { createSessionFixture } from '@/dev/fixtures/core';
import { groupSessionsByDay } from '@/utils/schedule';
import {
  formatDateRange,
  formatEventTimeLine,
  formatTime,
  formatTimeRange,
  getLocalDateTime,
} from '@/utils/time';

const CHICAGO = 'America/Chicago';

describe('the event time line', () => {
  it('is absent when two zones have the same offset', () => {
    expect(
      formatEventTimeLine(
        { startsAt: '2027-07-16T15:00:00Z' },
        'America/Phoenix',
        'America/Los_Angeles',
      ),
    ).toBeUndefined();
  });

  it('is present when the same zones differ in winter', () => {
    expect(
      formatEventTimeLine(
        { startsAt: '2027-01-16T15:00:00Z' },
        'America/Phoenix',
        'America/Los_Angeles',
      ),
    ).toBe('8:00 AM event time (MST)');
  });

  it('has the weekday when the dates differ', () => {
    expect(formatEventTimeLine({ startsAt: '2027-07-16T20:00:00Z' }, CHICAGO, 'Asia/Tokyo')).toBe(
      'Fri 3:00 PM event time (CDT)',
    );
  });
});

it("formats a time that falls in another zone's DST gap", () => {
  expect(formatTime('2027-03-14T09:30:00Z', 'America/Phoenix')).toBe('2:30 AM');
});

it('writes midnight as hour 00', () => {
  expect(getLocalDateTime('2027-07-16T05:00:00Z', CHICAGO)).toBe('2027-07-16T00:00');
});

it.each([
  ['2027-07-16T15:30:00Z', '2027-07-16T16:15:00Z', '10:30 – 11:15 AM'],
  ['2027-07-16T16:30:00Z', '2027-07-16T17:15:00Z', '11:30 AM – 12:15 PM'],
  ['2027-07-17T04:00:00Z', '2027-07-17T05:50:00Z', '11:00 PM – Sat 12:50 AM'],
])('formats %s to %s as %s', (startsAt, endsAt, expectedText) => {
  expect(formatTimeRange({ startsAt, endsAt }, CHICAGO)).toBe(expectedText);
});

it('names both months of a date range that spans two', () => {
  expect(
    formatDateRange({ startsAt: '2027-07-30T15:00:00Z', endsAt: '2027-08-02T15:00:00Z' }, CHICAGO),
  ).toBe('Jul 30 – Aug 2');
});

it('lists a session that crosses midnight once, under its start day', () => {
  const session = createSessionFixture({
    startsAt: '2027-07-17T04:00:00Z',
    endsAt: '2027-07-17T07:00:00Z',
  });

  expect([...groupSessionsByDay([session], CHICAGO)]).toEqual([['2027-07-16', [session]]]);
});
