import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import {
  placeText,
  sizeText
} from '@/features/assignments/assignment-text.utils';
import { formatDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { t } from 'i18next';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type Choice = 'start' | 'change' | 'logPast';

interface Preview {
  assignment: Assignment;
  plan: ReactNode;
  /** Left out for a trainer, who can't start a client's workout. */
  startLabel?: string;
  canChange: boolean;
  canLogPast?: boolean;
}

export function previewAssignment({
  assignment,
  plan,
  startLabel,
  canChange,
  canLogPast
}: Preview): Promise<Choice | undefined> {
  return openSheet<Choice>({
    title: assignment.workout.name,
    render: close => (
      <>
        <Text variant="small" tone="quiet">
          {joinDetails(
            formatDate(assignment.dueDate, 'weekdayDayMonth'),
            placeText(assignment) || sizeText(assignment)
          )}
        </Text>
        {plan}
        <View className="gap-2">
          {canChange && (
            <Button
              variant="outline"
              label={t('assignments.change.open')}
              onPress={() => close('change')}
            />
          )}
          {canLogPast && (
            <Button
              variant="outline"
              label={t('assignments.logPast')}
              onPress={() => close('logPast')}
            />
          )}
          {startLabel ? (
            <Button
              icon={Play}
              label={startLabel}
              onPress={() => close('start')}
            />
          ) : null}
        </View>
      </>
    )
  });
}
