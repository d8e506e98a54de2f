import { expect, test } from 'vitest';
import { remedyFor } from './remedies.js';

test.each([
  ['failed', 'meter_faulty', 'Change meter'],
  ['failed', 'wrong_meter_type', 'Change meter'],
  ['failed', 'address_not_found', 'Correct the address'],
  ['failed', 'customer_absent', 'Assign again'],
  ['failed', null, 'Assign again'],
  ['rejected', 'meter_faulty', 'Assign again'],
  ['assigned', 'meter_faulty', undefined],
])('the remedy for a %s job with the reason %s is %s', (status, reason, label) => {
  expect(remedyFor({ status, reason })?.label).toBe(label);
});

test('an address that has been corrected only needs assigning again', () => {
  expect(remedyFor({ status: 'failed', reason: 'address_not_found', placeChanged: true }).kind).toBe('assign_again');
});
