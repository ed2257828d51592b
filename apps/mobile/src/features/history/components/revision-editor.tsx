import { Button } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { AbsentSession } from '@/features/history/components/absent-session';
import { DetailsFields } from '@/features/history/components/details-fields';
import type { DraftSubject } from '@/features/history/drafts.repository';
import { useOpeningRevision } from '@/features/history/hooks/use-opening-revision';
import { useRevision } from '@/features/history/hooks/use-revision';
import { WorkoutEditor } from '@/features/logging/components/workout-editor';
import { useAddExercises } from '@/features/logging/hooks/use-add-exercises';
import { hasChanges, type Revision } from '@ironcue/domain/history/revision';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';

interface Props {
  title: string;
  subject: DraftSubject;
  /** Other ways to begin, offered only while nothing would be lost by them. */
  whileBlank?: ReactNode;
  onSaved(sessionId: string): void;
}

function OpenEditor({
  title,
  whileBlank,
  ...options
}: Props & { opening: Revision }): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const { revision, problems, edit, type, save } = useRevision({
    ...options,
    onRefused() {
      Keyboard.dismiss();
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
  });
  const addExercises = useAddExercises({ edit, mode: 'past' });
  const empty = revision.workout.session.blocks.length === 0;

  return (
    <Screen
      scrollRef={scroller}
      header={<PageHeader title={title} />}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            className="flex-1 px-2"
            icon={Plus}
            label={t('workout.addExercise')}
            onPress={() => addExercises()}
          />
          <Button className="px-8" label={t('common.save')} onPress={save} />
        </View>
      }
    >
      <DetailsFields revision={revision} problems={problems} onChange={type} />
      {empty && !hasChanges(revision) && whileBlank}
      {empty && (
        <NothingHere
          className="grow"
          icon={Dumbbell}
          message={t('history.editor.empty')}
        />
      )}
      <WorkoutEditor workout={revision.workout} mode="past" edit={edit} />
    </Screen>
  );
}

/** Edits anything about a finished workout, in a draft that outlives the app until it is saved or discarded. */
export function RevisionEditor(props: Props): ReactNode {
  const opening = useOpeningRevision(props.subject);

  return opening ? (
    <OpenEditor {...props} opening={opening} />
  ) : (
    <AbsentSession loading={opening === undefined} />
  );
}
