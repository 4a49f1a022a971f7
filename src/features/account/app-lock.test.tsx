import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Text, type AppStateStatus } from 'react-native';

import { renderWithSession } from '@/testing/render';
import { createTestSession, type TestSession } from '@/testing/test-session';

import { AppLock } from './app-lock';

let session: TestSession;

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  session = await createTestSession();
  session.device.biometrics.authenticate.mockResolvedValue(false);
});

function renderLock(startsLocked: boolean) {
  renderWithSession(
    session,
    <AppLock startsLocked={startsLocked}>
      <Text>Client file</Text>
    </AppLock>,
  );
}

function emitAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

async function returnFromBackgroundAt(timestamp: string) {
  renderLock(false);
  await screen.findByText('Client file');
  emitAppState('background');
  session.device.setNow(timestamp);
  emitAppState('active');
}

it('mounts nothing before the first unlock', async () => {
  renderLock(true);

  await screen.findByText('Fallbuch is locked');

  expect(screen.queryByText('Client file', { includeHiddenElements: true })).toBeNull();
});

it('unlocks with biometrics', async () => {
  renderLock(true);
  await screen.findByText('Fallbuch is locked');
  session.device.biometrics.authenticate.mockResolvedValue(true);

  fireEvent.press(await screen.findByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText('Client file')).toBeOnTheScreen();
});

it('prompts only in the foreground after a start in the background', async () => {
  AppState.currentState = 'background';
  session.device.biometrics.authenticate.mockImplementation(async () => AppState.currentState === 'active');
  renderLock(true);
  await screen.findByText('Fallbuch is locked');

  emitAppState('active');

  expect(await screen.findByText('Client file')).toBeOnTheScreen();
  expect(session.device.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it.each([
  ['5 minutes later', '2027-01-14T11:05:00Z'],
  ['with the clock set back', '2027-01-14T10:00:00Z'],
])('locks on a return %s', async (_description, timestamp) => {
  await returnFromBackgroundAt(timestamp);

  expect(await screen.findByText('Fallbuch is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Client file')).toBeNull();
});

it('stays open on a return within 5 minutes', async () => {
  await returnFromBackgroundAt('2027-01-14T11:04:59Z');

  expect(screen.getByText('Client file')).toBeOnTheScreen();
});
