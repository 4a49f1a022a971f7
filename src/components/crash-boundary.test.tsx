import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { CrashBoundary } from './crash-boundary';

it('offers to try again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn((): string => {
    throw new Error('the render failed');
  });
  const Content = () => <Text>{getText()}</Text>;
  renderWithSession(
    await createTestSession(),
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  getText.mockImplementation(() => 'Editor');

  fireEvent.press(retryButton);

  expect(screen.getByText('Editor')).toBeOnTheScreen();
});
