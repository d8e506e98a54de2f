import fc from 'fast-check';
import { marksIn } from '@/components/map/marks';

const offset = fc.integer({ min: -1000, max: 1000 }).map((thousandths) => thousandths / 1000);
const spots = fc.array(fc.tuple(offset, offset, fc.constantFrom('good', 'danger')), { maxLength: 400, size: 'max' });
const wrapped = (lng) => (lng >= 180 ? lng - 360 : lng);

test('each pin in view is in exactly one mark, whose count, tone and trouble are those of its members', () => {
  const centres = fc.constantFrom([6.6, 3.3], [-41, -72], [-17, 179.9]);
  fc.assert(
    fc.property(centres, fc.integer({ min: 4, max: 20 }), spots, ([lat, lng], zoom, places) => {
      const span = 360 / 2 ** zoom;
      const pins = places.map(([y, x, tone], id) => ({
        id,
        tone,
        trouble: Number(tone === 'danger'),
        lat: lat + y * span,
        lng: wrapped(lng + x * span),
      }));
      const reach = 0.7005 * span;
      const box = { south: lat - reach, north: lat + reach, west: lng - reach, east: lng + reach };
      const person = { id: -1, lat, lng, person: true };

      const drawn = marksIn([person, ...pins], { box, zoom }).flatMap((mark) => {
        if (!mark.count) return mark;
        const members = mark.members();
        const tones = new Set(members.map(({ tone }) => tone));
        expect(mark).toMatchObject({ count: members.length, tone: tones.size > 1 ? 'neutral' : members[0].tone });
        expect(mark.trouble).toBe(members.filter(({ trouble }) => trouble).length);
        expect(members).not.toContain(person);
        return members;
      });
      const inView = pins.filter(({ id }) => places[id].slice(0, 2).every((value) => Math.abs(value) <= 0.7));
      expect(drawn.sort((a, b) => a.id - b.id)).toEqual([person, ...inView]);
    }),
    { seed: 1, numRuns: 60 },
  );
});

const TOWN = { box: { south: 6.5, north: 6.7, west: 3.2, east: 3.4 }, zoom: 12 };

test('a thousand installers make a few marks, in which each is once', () => {
  const people = Array.from({ length: 1000 }, (_, id) => ({
    id,
    person: true,
    lat: 6.51 + (id % 40) / 250,
    lng: 3.21 + Math.floor(id / 40) / 150,
  }));
  const marks = marksIn(people, TOWN);
  expect(marks.length).toBeLessThan(30);
  expect(marks.flatMap((mark) => mark.members?.() ?? mark).sort((a, b) => a.id - b.id)).toEqual(people);
});

test.each([
  [[2, 3], '2, 3'],
  [[2, undefined], '2 jobs'],
  [[1, 2, 3, 4], '4 jobs'],
])('stops %j at one place read “%s”', (numbers, number) => {
  const stops = numbers.map((number, id) => ({ id, number, lat: 6.6, lng: 3.3 }));
  expect(marksIn(stops, TOWN)).toMatchObject([{ number }]);
});
