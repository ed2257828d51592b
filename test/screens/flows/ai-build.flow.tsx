import { ApiError } from '@/services/api/api';
import { expandPlan } from '@ironcue/domain/ai-build/expand';
import { press } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { screen, waitFor } from '@testing-library/react-native';

const ROUTE = 'POST /programmes/ai';
const PLAN = {
  name: 'Squat block',
  workouts: [
    {
      name: 'Legs',
      exercises: [{ id: 'squat', sets: 3, reps: 5, percent: 70 }]
    }
  ],
  weeklyStep: 1,
  deloadEvery: 0
};

test('says that the server has no model, and builds from the same form once it has', async () => {
  const { backend } = await openApp();

  backend.routes[ROUTE] = () => {
    throw new ApiError(503, { code: 'no_model', message: '' });
  };

  await press('AI build');
  await press('Get stronger');
  await press('Build programme');
  await screen.findByText('This server has no AI model set up.');
  expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Get stronger');

  backend.routes[ROUTE] = ({ body }) =>
    expandPlan(PLAN, body.weeks, () => 'legs');
  await press('Build programme');
  await press('Save');
  await waitFor(() =>
    expect(backend.stored('programmes')).toMatchObject([
      { name: 'Squat block', source: 'ai', weeks: 8 }
    ])
  );
});
