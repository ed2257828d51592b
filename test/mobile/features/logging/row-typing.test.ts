import { createRowTyping } from '@/features/logging/row-typing.store';
import { english } from '@/locales/en/english';
import { StorageFailure } from '@/services/storage/storage-failure';
import { NOW, shown, underWay } from '@test/domain/logging/support';
import { init } from 'i18next';
import { beforeAll, expect, it } from 'vitest';

beforeAll(() =>
  init({ lng: 'en', resources: { en: { translation: english } } }).then(
    () => undefined
  )
);

function typingInto() {
  const disk = { workout: underWay([{ id: 'a' }]), full: false };
  const editor = {
    now: () => NOW,
    async change(edit) {
      await Promise.resolve();

      if (disk.full) {
        throw new StorageFailure();
      }

      disk.workout = edit(disk.workout);
    }
  };

  return { disk, typing: createRowTyping('a', editor, false) };
}

it('keeps text that the device could not store, says so, and stores it on the next try', async () => {
  const { disk, typing } = typingInto();

  disk.full = true;
  await typing.type('weight', { text: '80', value: 80 });
  await typing.commit('weight');
  expect(typing.state.getState().weight).toMatchObject({
    text: '80',
    error: english.common.notSaved
  });

  disk.full = false;
  await typing.commit('weight');
  expect(typing.state.getState().weight).toBeUndefined();
  expect(shown(disk.workout, 'weight')).toEqual([[80]]);
});

it('keeps a key that is pressed while the field is being committed', async () => {
  const { disk, typing } = typingInto();

  await Promise.all([
    typing.type('weight', { text: '8', value: 8 }),
    typing.commit('weight'),
    typing.type('weight', { text: '85', value: 85 })
  ]);

  expect(typing.state.getState().weight.text).toBe('85');
  expect(shown(disk.workout, 'weight')).toEqual([[85]]);
});
