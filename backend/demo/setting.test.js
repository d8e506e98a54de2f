import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, shiftOn } from '#rules';
import { settingAt } from './setting.js';

test('at any time of any weekday, the demo starts with three working hours behind it and three ahead', () => {
  const monday = Date.parse('2027-03-22T00:00Z');
  for (let now = monday; now < monday + 7 * DAY; now += 7 * MINUTE) {
    const { today, hours, timeZone } = settingAt(now);
    const { opens, closes } = shiftOn(today, hours, timeZone);
    expect(Math.min(now - opens, closes - now)).toBeGreaterThanOrEqual(3 * HOUR);
  }
});
