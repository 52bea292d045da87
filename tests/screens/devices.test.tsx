import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { attachments, expenses } from '@/db/schema';
import { readLog } from '@/store/profile/currentProfile';

import { aContract, aVehicle, premium } from '../support/records';
import { fillIn, openWith, press, see, settle } from './support/app';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));

const car = aVehicle();
const rows = (table) => readLog((db) => db.select().from(table));

test("the phone's own picker sets a date as a day on the device's calendar", async () => {
  await openWith({ vehicle: [car] }, '/expense');
  await press('Date, Today');
  const lateEvening = new Date(2025, 8, 8, 23, 30);
  if (Platform.OS === 'android') DateTimePickerAndroid.open.mock.calls[0][0].onChange({ type: 'set' }, lateEvening);
  else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', { type: 'set' }, lateEvening);
    await press('Done');
  }
  await fillIn({ Amount: 5 });
  await press('Save');
  expect(await rows(expenses)).toMatchObject([{ date: '2025-09-08', amount: 500 }]);
});

test('a refused camera is explained, and the form keeps its values', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openWith({ vehicle: [car] }, '/maintenance');
  await fillIn({ Cost: '190' });
  await press('Add an invoice photo or PDF');
  await press('Take a photo');
  await see(/^Allow the camera/);
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('190');
});

test("a contract's PDF is printed on the region's paper, kept once, and opened without the renter in its name", async () => {
  const contract = aContract(car);
  await openWith({ vehicle: [car], contract: [contract], entitlement: [premium()] }, `/rentals/${contract.id}`);
  for (let times = 0; times < 2; times++) {
    await press('Generate PDF');
    await see('Rental contract.pdf');
    await press('Back');
    await settle();
  }
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, html: expect.stringContaining('First renter') }),
  );
  expect(await rows(attachments)).toMatchObject([{ ownerId: contract.id, name: 'Rental contract.pdf' }]);
});
