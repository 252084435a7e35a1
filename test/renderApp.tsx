// Drives the real routes and screens as a baker would: by role, label and visible text.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppProviders } from '@/AppProviders';

import { createTestServices } from './testServices';

const DOUBLE_TAP_INTERVAL_MS = 500;
const SETTLE_ROUND_COUNT = 6;

/** Lets commands, queries and navigation finish. Each round flushes one dependent render. */
export async function waitUntilIdle() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function renderApp({ services = createTestServices(), url = '/' } = {}) {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitUntilIdle();
  return services;
}

/** Unmounts the app. Its services keep their state, as a phone does. */
export function closeApp() {
  screen.unmount();
}

/** Presses the last match, which is in the topmost layer, slowly enough not to be a double tap. */
export async function pressControl(role, name) {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  const control = screen.getAllByRole(role, { name }).at(-1);
  await act(async () => fireEvent.press(control));
  await waitUntilIdle();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl('tab', new RegExp(`^${name}`));
}

export async function fillField(label, text) {
  const field = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await waitUntilIdle();
}

/** Moves the clock forward and lets it tick once. */
export async function advanceMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await waitUntilIdle();
}

const appStateListeners = new Set();

AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export async function setAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await waitUntilIdle();
}
