import { WatchScreen } from '@ironcue/watch/components/watch-screen';
import { press } from '@test/screens/support/controls';
import { settle, startPair } from '@test/watch/support';
import { act, render, screen } from '@testing-library/react-native';

test('the watch offers Done only once a tap would be logged', async () => {
  const pair = await startPair();
  const face = () => (
    <WatchScreen watch={pair.watch} dial={{ size: 192, round: true }} />
  );

  await pair.tapAfter(30.1);
  render(face());
  expect(screen.getByRole('timer')).toHaveTextContent('1:30');

  pair.pass(0.95);
  screen.rerender(face());
  expect(screen.getByRole('button', { name: 'Logged' })).toBeDisabled();

  pair.pass(0.25);
  screen.rerender(face());
  await press('Done');
  await act(settle);
  expect(await pair.ticked()).toEqual(['legs.0', 'legs.1']);
});
