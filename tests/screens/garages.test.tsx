import * as location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { favouriteOf } from '@/domain/garages/garages';

import { aVehicle } from '../support/records';
import { openWith, press, see, settle } from './support/app';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 53.35, longitude: -6.25 } }),
}));

const garage = {
  id: 'node/1',
  name: 'Quay Motors',
  lat: 53.351,
  lng: -6.255,
  services: ['tires'],
  hours: 'Sa 09:00-13:00',
  address: '',
};

async function openGarages(granted) {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  await openWith({ vehicle: [aVehicle()], favourite: [favouriteOf(garage)] }, '/garages');
}

test('acceptance check 10: Garages without location', async () => {
  await openGarages(false);
  await see('Around Dublin');
  expect(screen.getByLabelText('City or garage name')).toBeOnTheScreen();
  // Without a key, Android must not mount Google's map.
  expect(screen.getByLabelText('Map of garages').props.initialRegion?.latitude).toBe(Platform.select({ ios: 53.35 }));
});

test('a phone without a server shows its favourites around the device', async () => {
  await openGarages(true);
  await see('Around you');
  await see(/has no server/);
  await act(() =>
    fireEvent(screen.getByLabelText('Map of garages'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 500 } },
    }),
  );
  fireEvent.press(screen.getByLabelText('Quay Motors'));
  await settle();
  await see('Sat 09:00–13:00');
  await press('Remove from favourites');
  await see('Add to favourites');
  await press('Close');
  expect(screen.queryByLabelText('Quay Motors')).toBeNull();
});
