import { Skia } from '@shopify/react-native-skia';
import { press } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { aWorkout, changesOf } from '@test/support/records';
import { act, screen, waitFor } from '@testing-library/react-native';

test('a workout leaves the phone as a picture and as text', async () => {
  const startedAt = new Date(Date.now() - 1000).toISOString();
  const sets = [{ weight: 60, kind: 'warmup' }, {}, {}, { completed: false }];
  const { files, network } = await openApp({
    changes: changesOf(
      aWorkout(sets, { name: 'Legs', note: 'Sore', startedAt })
    )
  });

  await press('History', 'tab');
  await press(/Legs/);
  act(() => network.setOnline(false));
  await press('Share to other apps');
  await press('Share picture');
  await waitFor(() => expect(files.shared).toHaveLength(1));
  await press('Text', 'radio');
  await press('Share text');
  await waitFor(() => expect(files.sharedTexts).toHaveLength(1));

  const png = Skia.Data.fromBytes(files.shared[0].content);

  expect(Skia.Image.MakeImageFromEncoded(png).width()).toBe(1080);
  expect(files.sharedTexts[0].split('\n')).toEqual([
    'Legs',
    expect.stringMatching(/day/),
    'Volume 1,000 kg · Duration 1 h · Sets 3',
    '',
    'Squat',
    '60 kg × 5 · Warm-up',
    '100 kg × 5 · 2 sets',
    '',
    'Logged with Ironcue'
  ]);
});

test('an export that cannot be written says so, and can be tried again', async () => {
  const { files } = await openApp({ changes: changesOf(aWorkout()) });

  jest.spyOn(files, 'share').mockRejectedValueOnce(new Error('Disk full'));
  await press('Settings');
  await press(/^Export sets/);

  expect(await screen.findByText(/^Couldn’t make the file/)).toBeOnTheScreen();

  await press(/^Export sets/);

  expect(await screen.findByText('The file has 1 workout.')).toBeVisible();
  expect(files.shared[0].content).toContain('"Squat",1,"normal",100');
});
