import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DeviceContext } from '@/device/device-context';
import { createI18n } from '@/i18n/i18n';
import { SessionManagerContext } from '@/session/session-context';
import { createSessionManager } from '@/session/session-manager';
import { TEST_API_URL } from '@/testing/test-network';
import { createTestSession } from '@/testing/test-session';

import { SessionGate } from './session-gate';

jest.mock('./root-navigator', () => ({ RootNavigator: () => null }));
// The timers of the sync and of the query cache would keep Jest running.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

it('locks a session that was signed in before Android recreated the activity', async () => {
  const session = await createTestSession();
  session.device.biometrics.authenticate.mockResolvedValue(false);
  const manager = createSessionManager(session.device, TEST_API_URL);
  manager.state.setState({ name: 'signedIn', session, isRestored: false }, true);

  render(
    <DeviceContext value={session.device}>
      <SessionManagerContext value={manager}>
        <I18nextProvider i18n={createI18n('en')}>
          <SessionGate />
        </I18nextProvider>
      </SessionManagerContext>
    </DeviceContext>,
  );

  expect(await screen.findByText('Fallbuch is locked')).toBeOnTheScreen();
});
