/** What a user does on screen. Each action resolves once its animations and storage writes have ended. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDateTime } from './fakes/DateTimePicker';
import { listTreeViolations } from './treeViolations';

const ANIMATION_DURATION_MS = 500;

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushUpdates() {
  await advanceTimers(ANIMATION_DURATION_MS);
}

/** Runs `action`, which changes the app's state from outside React. */
export async function runAndFlush(action) {
  await act(async () => {
    await action();
  });
  await flushUpdates();
}

/** Runs after each launch and press, so that every screen, sheet and dialog that a test reaches is checked. */
export function expectAccessibleTree() {
  expect(listTreeViolations(screen.toJSON())).toEqual([]);
}

/** Does not await the press handler, which may be waiting for a dialog. */
export async function pressElement(element) {
  await runAndFlush(() => {
    fireEvent.press(element);
  });
  expectAccessibleTree();
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function selectChip(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function openTab(name) {
  await pressElement(screen.getByRole('tab', { name }));
}

/** Opens the screen whose tile or row on the More tab is titled `title`. */
export async function openMoreScreen(title) {
  await openTab(/^(More|Más)$/);
  await pressButton(title);
}

export async function enterText(label, text) {
  const input = screen.getByLabelText(label);
  await runAndFlush(() => {
    fireEvent.changeText(input, text);
  });
}

/** Opens the date or time field labelled `label` and picks `value` ('YYYY-MM-DD' or 'HH:mm'). */
export async function enterDateTime(label, value) {
  await pressButton(new RegExp(`^${label}`));
  await pickDateTime(value);
  await flushUpdates();
}
