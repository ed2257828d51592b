import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  placeText,
  sizeText
} from '@/features/assignments/assignment-text.utils';
import { OwnPlan } from '@/features/assignments/components/plan-lines';
import type { OwnActions } from '@/features/assignments/hooks/use-own-assignments';
import { joinDetails } from '@/lib/number-format.utils';
import { useUser } from '@/providers/account-context';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  assignment: Assignment;
  actions: OwnActions;
  /** Whether its button is the screen's main action. */
  main: boolean;
}

export function DueCard({ assignment, actions, main }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { id, workout, trainerId, programme } = assignment;
  const started = id === actions.inProgressId;
  const stage = t(`assignments.stages.${started ? 'inProgress' : 'due'}`);
  const trainer = trainerId === user.trainerId ? 'trainer' : 'formerTrainer';
  const own = programme ? 'programme' : 'own';

  return (
    <Card role="group" aria-label={stage} className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {t(`assignments.from.${trainerId ? trainer : own}`)}
        </Text>
        <Badge tone="ember-ink" label={stage} />
      </View>
      <Touchable
        className="gap-2 pb-2"
        onPress={() => actions.open(assignment)}
      >
        <View className="gap-0.5">
          <Text variant="subheading">{workout.name}</Text>
          <Text variant="small" tone="quiet">
            {joinDetails(placeText(assignment), sizeText(assignment))}
          </Text>
        </View>
        <OwnPlan brief workout={workout} />
      </Touchable>
      <Button
        variant={main ? 'solid' : 'outline'}
        icon={Play}
        label={t(`assignments.${started ? 'resume' : 'start'}`)}
        onPress={() => actions.start(assignment)}
      />
    </Card>
  );
}
