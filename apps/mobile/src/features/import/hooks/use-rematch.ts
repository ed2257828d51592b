import { showActions } from '@/components/ui/menu';
import { askToConfirm } from '@/components/ui/question';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import { loadReaders } from '@/features/import/load-readers';
import {
  rememberChoice,
  withChoice,
  type Choice
} from '@/features/import/matches.repository';
import {
  chooseMuscle,
  chooseTracking
} from '@/features/library/components/choose-traits';
import { pickOneExercise } from '@/features/library/components/pick-exercises';
import { muscleName } from '@/features/library/traits.utils';
import { useStore } from '@/providers/account-context';
import type { ExerciseMatch } from '@ironcue/domain/import/reading.types';
import { t } from 'i18next';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';

async function acceptsHiddenValues({
  logged,
  match,
  custom
}: ExerciseMatch): Promise<boolean> {
  const exercise = match ?? custom;
  const hidden = (await loadReaders()).hiddenMeasures(logged, exercise);

  return (
    hidden.length === 0 ||
    askToConfirm({
      title: t('importing.match.hidden.title'),
      message: t('importing.match.hidden.message', {
        name: exercise.name,
        measures: hidden
          .map(measure => t(`importing.match.measures.${measure}`))
          .join(', ')
      }),
      confirm: t('importing.match.hidden.confirm')
    })
  );
}

/** Offers the ways to change where one name's sets go. */
export function useRematch(): (current: ExerciseMatch) => Promise<void> {
  const store = useStore();
  const { steps, show } = useImportFlow();

  async function choose(
    current: ExerciseMatch,
    choice: Choice | undefined
  ): Promise<void> {
    const next = choice && withChoice(store, current, choice);

    if (!next || !(await acceptsHiddenValues(next))) {
      return;
    }

    const step = steps.getState();

    if (step.name === 'previewing') {
      const matches = step.preview.matches.map(each =>
        each.logged === current.logged ? next : each
      );

      show({ ...step, preview: { ...step.preview, matches } });
      await rememberChoice(store, current.logged.key, choice);
    }
  }

  return current => {
    const { name } = current.logged;
    const { tracking, primaryMuscle } = current.custom;
    const isNew = !current.match;

    return showActions(name, [
      {
        label: t('importing.match.pick'),
        icon: Search,
        run: async () => choose(current, await pickOneExercise({ title: name }))
      },
      {
        label: t(`importing.match.${isNew ? 'tracking' : 'makeCustom'}`),
        detail: isNew ? t(`library.tracking.${tracking}.label`) : undefined,
        icon: isNew ? Ruler : Plus,
        async run() {
          const chosen = await chooseTracking(
            t('library.form.tracking'),
            tracking
          );

          await choose(current, chosen && { tracking: chosen, primaryMuscle });
        }
      },
      isNew && {
        label: t('importing.match.muscle'),
        detail: muscleName(primaryMuscle),
        icon: PersonStanding,
        async run() {
          const chosen = await chooseMuscle(
            t('library.form.primaryMuscle'),
            primaryMuscle
          );

          await choose(current, chosen && { tracking, primaryMuscle: chosen });
        }
      }
    ]);
  };
}
