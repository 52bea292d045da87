import { printToFileAsync } from 'expo-print';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Component } from 'react';
import { Share } from 'react-native';

import { aContract, aVehicle, premium } from '../support/records';
import { anInstalment } from '../support/rentalRecords';
import { openWith, press, see, settle } from './support/app';
import { filesOnPhone } from './support/fileSystemModule';

const DRAWING = 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAAB';

/** Stands in for the pad's page, and answers the library's calls as that does. */
class MockPadPage extends Component {
  draw(length) {
    this.strokes = [{ points: [0, length].map((x) => ({ x, y: 40 })) }];
    this.post('END');
  }
  post(data) {
    this.props.onMessage({ nativeEvent: { data } });
  }
  injectJavaScript(script) {
    if (script.includes('getData')) this.post(JSON.stringify(this.strokes));
    if (script.includes('readSignature')) this.post(DRAWING);
  }
  render() {
    return null;
  }
}

jest.mock('react-native-webview', () => ({
  get WebView() {
    return MockPadPage;
  },
}));

const draw = (length) => act(() => screen.UNSAFE_getByType(MockPadPage).instance.draw(length));

test('a contract is chased through the share sheet and signed on the pad, and erasing removes its files', async () => {
  const car = aVehicle();
  const contract = aContract(car);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openWith(
    { vehicle: [car], contract: [contract], instalment: [anInstalment(contract)], entitlement: [premium()] },
    `/rentals/${contract.id}`,
  );
  await press('Send a reminder');
  await settle();
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Hello First renter, .*200.00/) });

  await press('Sign contract');
  await see('Start over');
  draw(1);
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  draw(200);
  await press('Done');
  await see('Signed');
  await press('Generate PDF');
  await see('Rental contract.pdf');
  expect(printToFileAsync.mock.lastCall[0].html).toContain(DRAWING);
  await press('Back');

  await press('Cancel contract');
  await see('Keep it');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel contract' }).at(-1));
  await see('Cancelled');
  await press('Options for First renter');
  await press("Erase the renter's details");
  await press('Erase');
  await see("The renter's details are erased");
  expect(filesOnPhone().filter((name) => /\.(png|pdf)$/.test(name))).toEqual([]);
});
