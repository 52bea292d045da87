import { newScrollDirection } from '@/components/layout/scrollDirection';

/** What the pill is told when a list of 2,000 is at these offsets in turn. Null is a hidden page. */
function toldAfter(...offsets) {
  const direction = newScrollDirection();
  const told = [];
  direction.listen((givesWay) => told.push(givesWay));
  for (const y of offsets)
    direction.onScroll({
      nativeEvent: {
        contentOffset: { y: y ?? 0 },
        contentSize: { height: y === null ? 0 : 2000 },
        layoutMeasurement: { height: y === null ? 0 : 800 },
      },
    });
  return told;
}

test('the floating pill gives way on the way down, and is back on the way up and at the end', () => {
  expect(toldAfter(150, 145, 100, 600, 1200)).toEqual([true, false, true, false]);
});

test('coming back to a scrolled list is no scroll', () => {
  expect(toldAfter(150, null, 150)).toEqual([true]);
  // It was left before its last move was reported.
  expect(toldAfter(null, 150, 300)).toEqual([true]);
  expect(toldAfter(null, 150)).toEqual([]);
});
