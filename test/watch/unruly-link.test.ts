import { tickSet, untickSet } from '@ironcue/domain/logging/set-edits';
import { settle, startPair } from '@test/watch/support';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const SETS = 5;
const steps = fc.array(
  fc.tuple(
    fc.constantFrom(
      'tap',
      'tap',
      'tick',
      'untick',
      'untick',
      'away',
      'near',
      'oldCommands',
      'oldSnapshot',
      'restartPhone',
      'restartWatch'
    ),
    fc.nat()
  ),
  { minLength: 15, maxLength: 50 }
);

it('ends with each set as the user last left it, however messages repeat, lag or reorder', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async script => {
      const pair = await startPair(
        Array.from({ length: SETS }, (_, index) => ({ weight: 100 + index }))
      );
      const { link } = pair;
      const meant = new Set<string>();
      const pick = (texts: string[], nth: number) => texts[nth % texts.length];
      const actions = {
        async tap() {
          const { subject } = pair.face();

          if (await pair.tapAfter(0)) {
            meant.add(subject.id);
          }
        },
        async tick(nth: number) {
          const id = `legs.${nth % SETS}`;

          await pair.edit(workout =>
            tickSet(workout, id, pair.clock.now().toISOString())
          );
          meant.add(id);
        },
        async untick(nth: number) {
          const id = pick(await pair.ticked(), nth);

          await pair.edit(workout => untickSet(workout, id));
          meant.delete(id);
        },
        away: () => pair.setReach('away'),
        near: () => pair.setReach('near'),
        oldCommands(nth: number) {
          const commands = JSON.parse(pick(link.sentBy.watch, nth) ?? '[]');

          link.deliverTo(
            'phone',
            JSON.stringify(commands.reverse().slice(0, 1 + (nth % 3)))
          );
        },
        oldSnapshot: (nth: number) =>
          link.deliverTo('watch', pick(link.sentBy.phone, nth)),
        restartPhone: () => pair.restartPhone(),
        restartWatch: () => pair.restartWatch()
      };

      for (const [action, nth] of script) {
        pair.pass(5);
        await actions[action](nth);
        await settle();
      }

      await pair.setReach('near');

      expect(await pair.ticked()).toEqual([...meant].sort());
      expect(
        (await pair.sets()).map(set => `${set.id} ${set.weight}`).sort()
      ).toEqual(
        Array.from(
          { length: SETS },
          (_, index) => `legs.${index} ${100 + index}`
        )
      );
      expect(pair.face()).toMatchObject({ unsent: 0, setsDone: meant.size });
    }),
    { seed: 7, numRuns: 80 }
  );
});
