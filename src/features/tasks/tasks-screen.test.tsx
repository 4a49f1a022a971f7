import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Task } from '@/api/schema';
import { renderWithSession } from '@/testing/render';
import { buildTask } from '@/testing/task-builders';
import { createTestSession } from '@/testing/test-session';

import { TasksScreen } from './tasks-screen';

async function renderTasks(tasks: Task[]) {
  const session = await createTestSession({ user: { role: 'coordinator' }, records: { task: tasks } });
  renderWithSession(session, <TasksScreen />);
}

describe('TasksScreen', () => {
  it('restores a checked-off task on Undo', async () => {
    await renderTasks([buildTask()]);
    fireEvent.press(await screen.findByRole('checkbox'));
    await screen.findByText('No open tasks');

    fireEvent.press(screen.getByText('Undo'));

    await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
  });

  it('lists a task that coordinators share, but not a colleague’s own', async () => {
    await renderTasks([
      buildTask({ title: 'Check damage', userId: 'colleague', forCoordinators: true }),
      buildTask({ title: 'Call school', userId: 'colleague' }),
    ]);

    expect(await screen.findByText('Check damage')).toBeOnTheScreen();
    expect(screen.queryByText('Call school')).not.toBeOnTheScreen();
  });
});
