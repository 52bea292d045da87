import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { endTapGuard } from '@/components/controls/tapGuard';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { appStore } from '@/store/appStore';

const FINGER = { nativeEvent: { pageX: 340, pageY: 200 } };

jest.useFakeTimers();
afterEach(endTapGuard);

test('a double tap flips a switch once, and a screen reader can flip it at any time', () => {
  const onChange = jest.fn();
  render(
    <Provider store={appStore}>
      <ToggleRow label="Full tank" value={false} onChange={onChange} />
    </Provider>,
  );
  const flip = () => fireEvent(screen.getByLabelText('Full tank'), 'valueChange', true);
  function tapAfter(ms) {
    jest.advanceTimersByTime(ms);
    fireEvent(screen.getByLabelText('Full tank'), 'touchStart', FINGER);
    flip();
  }

  for (const ms of [0, 400]) tapAfter(ms);
  expect(onChange).toHaveBeenCalledTimes(1);
  flip();
  tapAfter(200);
  expect(onChange).toHaveBeenCalledTimes(3);
});
