import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { appStore } from '@/store/appStore';
import { currentProfile } from '@/store/profile/currentProfile';
import { eraseProfile, startApp, startProfile } from '@/store/profile/profileLifecycle';
import { clockTicked } from '@/store/runtime/runtimeSlice';
import { changeSettings } from '@/store/settings/savedSettings';

import { storeRecords } from '../../support/records';
import { tray } from './notificationsModule';
import { disk } from './sqliteModule';

const PATIENCE = { timeout: 10_000 };

/** Opens the real routes with these records, by kind, already stored. */
export async function openWith(records, initialUrl = '/') {
  await startApp();
  await startProfile();
  await storeRecords(await currentProfile().logbook, records);
  renderRouter('./app', { initialUrl });
  // An earlier test may have moved the clock.
  act(() => void appStore.dispatch(clockTicked(Date.now())));
  await settle();
}

/** Lets queries answer and short timers run. */
export const settle = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const see = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];

export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENCE))[0]);
  await settle();
}

export async function fillIn(values) {
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), String(value));
  await settle();
}

afterEach(async () => {
  cleanup();
  Object.assign(tray, { allowed: true });
  disk.full = false;
  await eraseProfile();
  await changeSettings({ language: 'en' });
});
