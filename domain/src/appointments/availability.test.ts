import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { addCalendarDays } from '../dates';
import { WEEKDAYS } from '../practices';
import { findOpenDate, getVisitPeriod, isWithinWorkHours, listFreeSlots, resolveClockTime } from './availability';

const MINUTE_MS = 60_000;
const TICK_MS = 15 * MINUTE_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;

const OFFICE_HOURS = ['09:00', '18:00'];

const MADRID = {
  timeZone: 'Europe/Madrid',
  slotMinutes: 30,
  workHours: { mon: OFFICE_HOURS, tue: OFFICE_HOURS, fri: OFFICE_HOURS },
  breaks: [],
  timeOff: [],
};

function listDaySlots(schedule, date, overrides = {}) {
  return listFreeSlots(schedule, {
    from: date,
    to: date,
    durationMin: 30,
    bookedVisits: [],
    now: new Date(0),
    ...overrides,
  });
}

describe.each(['UTC', 'Europe/Madrid', 'America/New_York', 'Pacific/Auckland'])(
  'on a device in %s',
  (deviceTimeZone) => {
    afterEach(() => vi.unstubAllEnvs());

    test.each([
      ['2027-03-26', '09:00', '2027-03-26T08:00:00.000Z'],
      ['2027-03-29', '09:00', '2027-03-29T07:00:00.000Z'],
      ['2027-03-28', '24:00', '2027-03-28T22:00:00.000Z'],
      ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
      ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
      ['2027-03-14', '02:30', '2027-03-14T01:30:00.000Z'],
    ])('%s at %s in Madrid is %s', (date, time, expected) => {
      vi.stubEnv('TZ', deviceTimeZone);
      expect(resolveClockTime(date, time, 'Europe/Madrid').toISOString()).toBe(expected);
    });
  },
);

test('slots start again at the end of a break', () => {
  const schedule = { ...MADRID, workHours: { mon: ['09:00', '11:00'] }, breaks: [['09:45', '10:10']] };
  expect(listDaySlots(schedule, '2027-03-01')).toEqual(['2027-03-01T08:00:00.000Z', '2027-03-01T09:10:00.000Z']);
});

test.each([
  [['00:00', '02:00'], true],
  [['00:05', '02:00'], false],
])('with the next day open %j, a visit across midnight fits: %s', (tue, expected) => {
  const schedule = { ...MADRID, workHours: { mon: ['20:00', '24:00'], tue } };
  expect(isWithinWorkHours(schedule, { startsAt: '2027-03-01T22:45:00Z', durationMin: 30 })).toBe(expected);
});

test('the next open date skips a finished day, closed weekdays and time off', () => {
  const schedule = { ...MADRID, timeOff: [{ from: '2027-03-08', to: '2027-03-08' }] };
  expect(findOpenDate(schedule, '2027-03-05', new Date('2027-03-05T17:00:00Z'))).toBe('2027-03-09');
});

describe('for any schedule', () => {
  const formatTick = (tick) =>
    `${String(Math.floor(tick / 4)).padStart(2, '0')}:${String((tick % 4) * 15).padStart(2, '0')}`;

  // A bound from 01:00 to 02:45 may be skipped or repeated by a clock change; the examples above cover those.
  const boundArbitrary = fc.oneof(
    fc.constantFrom(0, 96),
    fc.integer({ min: 0, max: 96 }).filter((tick) => tick < 4 || tick >= 12),
  );
  const rangeArbitrary = fc
    .uniqueArray(boundArbitrary, { minLength: 2, maxLength: 2 })
    .map((ticks) => ticks.map(formatTick).sort());
  const ticksArbitrary = fc.integer({ min: 1, max: 8 }).map((tickCount) => tickCount * 15);

  const scenarioArbitrary = fc
    .constantFrom(
      ['Europe/Madrid', '2027-03-27'],
      ['Europe/Madrid', '2027-10-30'],
      ['America/St_Johns', '2027-03-13'],
      ['America/St_Johns', '2027-11-06'],
      ['Australia/Lord_Howe', '2027-04-03'],
      ['Australia/Lord_Howe', '2027-10-02'],
      ['Asia/Kathmandu', '2027-06-01'],
      ['America/Mexico_City', '2027-12-30'],
      ['Pacific/Kiritimati', '2028-02-28'],
    )
    .chain(([timeZone, from]) => {
      const instantArbitrary = fc
        .integer({ min: -96, max: 4 * 96 })
        .map((tick) => new Date(Date.parse(from) + tick * TICK_MS));
      const dayOffArbitrary = fc
        .nat(3)
        .map((dayOffset) => addCalendarDays(from, dayOffset))
        .map((date) => ({ from: date, to: date }));
      const durationArbitrary = fc.oneof(ticksArbitrary, fc.integer({ min: 15, max: 120 }));
      const visitArbitrary = fc.record({
        startsAt: instantArbitrary.map((date) => date.toISOString()),
        durationMin: durationArbitrary,
      });
      return fc.record({
        schedule: fc.record({
          timeZone: fc.constant(timeZone),
          slotMinutes: ticksArbitrary,
          workHours: fc.record(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, rangeArbitrary])), {
            requiredKeys: [],
          }),
          breaks: fc.array(rangeArbitrary, { maxLength: 2 }),
          timeOff: fc.array(dayOffArbitrary, { maxLength: 1 }),
        }),
        search: fc.record({
          from: fc.constant(from),
          to: fc.constant(addCalendarDays(from, 2)),
          durationMin: durationArbitrary,
          bookedVisits: fc.array(visitArbitrary, { maxLength: 12 }),
          now: fc.oneof(fc.constant(new Date(0)), instantArbitrary),
        }),
      });
    });

  /** A reference implementation that reads the wall clock at every quarter hour, using only `Intl`. */
  function scanFreeSlots({ timeZone, slotMinutes, workHours, breaks, timeOff }, search) {
    const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const ticks = Array.from({ length: 6 * 96 }, (_, index) => {
      const start = Date.parse(search.from) - DAY_MS + index * TICK_MS;
      const [date, time] = formatter.format(start).split(' ');
      const containsTime = (range) => range !== undefined && range[0] <= time && time < range[1];
      const hours = workHours[WEEKDAYS.at(new Date(date).getUTCDay() - 1)];
      return {
        start,
        date,
        isOpen: containsTime(hours) && !breaks.some(containsTime) && !timeOff.some(({ from }) => from === date),
      };
    });
    const slots = [];
    let openedAt;
    for (const [index, { start, date, isOpen }] of ticks.entries()) {
      if (isOpen && !(ticks[index - 1]?.isOpen && ticks[index - 1].date === date)) {
        openedAt = start;
      }
      const end = start + search.durationMin * MINUTE_MS;
      const isOnGrid = (start - openedAt) % (slotMinutes * MINUTE_MS) === 0;
      const fits = ticks.slice(index, index + Math.ceil(search.durationMin / 15)).every((tick) => tick.isOpen);
      const isFree = search.bookedVisits
        .map(getVisitPeriod)
        .every((booked) => booked.end <= start || booked.start >= end);
      if (isOnGrid && fits && isFree && start > search.now && search.from <= date && date <= search.to) {
        slots.push(new Date(start).toISOString());
      }
    }
    return slots;
  }

  test('the offered slots are exactly the free ones', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ schedule, search }) => {
        expect(listFreeSlots(schedule, search)).toEqual(scanFreeSlots(schedule, search));
      }),
      { numRuns: 400 },
    );
  });

  test('every offered slot passes the work-hours check of a booking', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ schedule, search }) =>
        listFreeSlots(schedule, search).every((startsAt) => isWithinWorkHours(schedule, { ...search, startsAt })),
      ),
    );
  });
});
