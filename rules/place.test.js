import { expect, test } from 'vitest';
import { metresBetween } from './evidence.js';
import { readPin, readPlace } from './place.js';

const IKEJA = { lat: 6.6018, lng: 3.3515 };

test.each([
  '6.6018, 3.3515',
  '6.6018,3.3515',
  '6.6018\t3.3515',
  '(6.6018, 3.3515)',
  '6,6018 3,3515',
  '6,6018; 3,3515',
  '6,6018,3,3515',
  '6.6018° N, 3.3515° E',
  'N6.6018 E3.3515',
  '\u200E٦٫٦٠١٨، ٣٫٣٥١٥',
  `6°36'06.5"N 3°21'05.4"E`,
  '6° 36′ 6.5″ N, 3° 21′ 5.4″ E',
  '6°36’06.5”N 3°21’05.4”E',
  `6°36.108'N 3°21.09'E`,
  '6 36 06.5 N 3 21 05.4 E',
  'https://www.google.com/maps/place/Mall/@6.7,3.4,17z/data=!3m1!4b1!8m2!3d6.6018!4d3.3515',
  'https://www.google.com/maps/@6.6018,3.3515,17z',
  'https://www.google.com/maps/search/?api=1&query=6.6018%2C3.3515',
  'https://www.google.com/maps/search/6.6018,+3.3515?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=7.1,3.9&destination=6.6018,3.3515',
  'Dropped pin maps.google.com/?q=6.6018,3.3515',
  'https://maps.apple.com/?ll=6.6018,3.3515&q=Dropped%20Pin',
  'https://www.openstreetmap.org/?mlat=6.6018&mlon=3.3515#map=12/6.7/3.4',
  'https://www.openstreetmap.org/#map=19/6.6018/3.3515',
  'https://www.bing.com/maps?cp=6.6018%7E3.3515&lvl=16',
  'geo:0,0?q=6.6018,3.3515(Home)',
  'geo:6.6018,3.3515',
  'It is here: https://maps.google.com/?q=6.6018,3.3515.',
  "https://www.google.com/maps/place/6%C2%B036'06.5%22N+3%C2%B021'05.4%22E/@6.7,3.4,15z",
  'https://www.google.com/maps/place/6FR5J922%2BPH/@6.7,3.4,15z',
  '6FR5J922+PH',
  '6fr5j922+ph Ikeja',
  'https://plus.codes/6FR5J922+PH',
])('%s is the point, in either field', (typed) => {
  for (const fields of [
    { lat: typed, lng: '9' },
    { lat: '', lng: typed },
  ])
    expect(metresBetween(readPin(fields).point, IKEJA)).toBeLessThan(10);
});

test.each([
  ['6.6 N, 3.35 E', 6.6, 3.35],
  ['33.9 S 70.6 W', -33.9, -70.6],
  ['−1.25, 36', -1.25, 36],
  [`0°30'00"S 0°15'00"W`, -0.5, -0.25],
  [`-0°30'00" -0°15'00"`, -0.5, -0.25],
])('%s keeps its signs and decimals', (typed, lat, lng) => expect(readPlace(typed)).toEqual({ point: { lat, lng } }));

test.each([
  ['https://maps.app.goo.gl/AbC123', /short link/],
  ['https://www.google.com/maps/place/Ikeja', /does not hold/],
  ['https://www.google.com/maps/dir/Ikeja/Ibadan/@7.0,3.6,10z', /does not hold/],
  ['J922+PH Ikeja, Lagos', /too short/],
  ['6FR50000+', /too short/],
  ['0, 0', /ocean/],
  ['https://www.google.com/maps/search/14+Lantern+Close/@6.5,3.3,11z', /does not hold/],
  ['https://www.google.com/maps/place/Mall/@6.7,3.4,12z', /does not hold/],
  ['https://www.bing.com/maps?q=Lantern+Close&cp=6.5%7E3.3&lvl=11', /does not hold/],
  ['https://www.openstreetmap.org/search?query=Lantern%20Close#map=11/6.5/3.3', /does not hold/],
  ['geo:0,0?q=Ikeja', /ocean/],
  ['96.5, 3.3', /-90 to 90/],
  [`6°66'06.5"N 3°21'05.4"E`, /Type coordinates/],
  ['6,6018', /Type coordinates/],
  ['27 Lantern Street', /Type coordinates/],
])('%s is refused', (typed, problem) => expect(readPlace(typed)).toEqual({ problem: expect.stringMatching(problem) }));

test.each([
  ['6,6018', '3,3515'],
  ['6.6018 N', '3.3515 E'],
  [`6°36'06.5"N`, `3°21'05.4"E`],
  ['6 36.108', '3 21.090'],
])('%s and %s are read from a field each', (lat, lng) =>
  expect(metresBetween(readPin({ lat, lng }).point, IKEJA)).toBeLessThan(1),
);

test('blank fields are no pin, and one alone is refused', () => {
  expect(readPin({ lat: ' ', lng: '\u200B' })).toEqual({});
  expect(readPin({ lat: '6,5', lng: '' })).toEqual({ problem: 'A pin needs both coordinates.' });
});
