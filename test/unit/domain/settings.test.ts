import { normalizeSpeed, parseReminderTime } from '../../../src/domain/settings';

it.each([
  [0.5, 0.8],
  [0.8500000238, 0.85],
  [0.93, 0.95],
  [1.4, 1],
])('normalizes speed %p to %p', (speed, expectedSpeed) => {
  expect(normalizeSpeed(speed)).toBe(expectedSpeed);
});

it('parses a reminder time', () => {
  expect(parseReminderTime('07:05')).toEqual({ hour: 7, minute: 5 });
});
