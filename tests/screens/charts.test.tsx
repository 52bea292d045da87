import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Provider } from 'react-redux';

import { shiftMonth } from '@/domain/measures/calendar';
import { Chart } from '@/features/statistics/components/Chart';
import { appStore } from '@/store/appStore';

const SIGNS = {
  positive: (index) => 80 + index,
  negative: (index) => -0.5 - index,
  zero: () => 0,
  'mixed, with gaps': (index) => [120.5, 0, -40, null][index % 4],
};

const pointsOf = (count, valueAt) =>
  Array.from({ length: count }, (_, index) => ({
    key: shiftMonth('2020-01', index),
    y: valueAt(index),
    expected: index === count - 1 ? 30 : 0,
    text: `€${valueAt(index)}`,
  }));

function layOut(width) {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout))
    act(() => void view.props.onLayout({ nativeEvent: { layout: { width } } }));
}

async function draw(shape, points) {
  render(
    <Provider store={appStore}>
      <Chart title="Costs" unit="€" shape={shape} points={points} />
    </Provider>,
  );
  await act(async () => undefined);
}

/** Every path, position and size that is handed to the phone. */
const drawnValues = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(({ props: { d, cx, cy, style } }) => [
    d,
    cx,
    cy,
    ...Object.values(StyleSheet.flatten(style) ?? {}),
  ]);

// Android's react-native-svg throws on a path that holds NaN.
test.each(['bars', 'line', 'projection'])(
  '%s: only real numbers are drawn, at any width, count and sign',
  async (shape) => {
    for (const count of [1, 2, 6, 14, 61])
      for (const valueAt of Object.values(SIGNS)) {
        await draw(shape, pointsOf(count, valueAt));
        for (const width of [241.3, 328, 360, 448]) {
          layOut(width);
          const drawn = drawnValues().join(' ');
          expect(drawn).not.toMatch(/NaN|Infinity|-[\d.]+%/);
          if (shape !== 'bars' && count > 1) expect(drawn).toMatch(/M[\d.]+,[\d.]+L/);
        }
        screen.unmount();
      }
  },
);

test('a touch shows the nearest value', async () => {
  await draw('line', pointsOf(8, SIGNS['mixed, with gaps']));
  layOut(320);
  expect(screen.getByText('Jul 2020 · €-40')).toBeTruthy();
  const [plot] = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.pointerEvents === 'box-only');
  fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 150 } });
  expect(screen.getByText('May 2020 · €120.5')).toBeTruthy();
});
