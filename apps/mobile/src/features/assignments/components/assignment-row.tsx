import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { typeset } from '@/lib/typeset.utils';
import { Touchable } from '@/components/ui/touchable';
import {
  datedName,
  dayText,
  placeText,
  sizeText
} from '@/features/assignments/assignment-text.utils';
import { formatDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { stageOf } from '@ironcue/domain/coaching/agenda';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const TONES = {
  done: 'done',
  missed: 'alert',
  overdue: 'caution',
  due: 'ember-ink',
  inProgress: 'ember-ink',
  upcoming: 'quiet'
} as const;

/** What differs between one's own schedule and a client's. */
export interface RowActions {
  /** The date where its owner is. */
  today: string;
  inProgressId: string | null;
  open(assignment: Assignment): void;
  change(assignment: Assignment): void;
  canChange(assignment: Assignment): boolean;
}

interface Props {
  assignment: Assignment;
  actions: RowActions;
}

export function AssignmentRow({ assignment, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, dueDate, status, workout } = assignment;
  const { today, inProgressId } = actions;
  const name = datedName(assignment);
  const stage = id === inProgressId ? 'inProgress' : stageOf(assignment, today);
  const standing =
    stage === 'upcoming'
      ? dayText(dueDate, today)
      : t(`assignments.stages.${stage}`);
  const detail = placeText(assignment) || sizeText(assignment);
  const changeable = status !== 'done' && actions.canChange(assignment);

  return (
    <View className="flex-row items-center border-b border-line">
      <Touchable
        aria-label={joinDetails(name, stage !== 'upcoming' && standing)}
        accessibilityHint={detail}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2.5"
        onPress={() => actions.open(assignment)}
      >
        <View className="min-w-11 items-center rounded-input border border-line bg-surface px-1 py-0.5">
          <Text weight="bold" tabular>
            {Number(dueDate.slice(8))}
          </Text>
          <Text variant="caption" tone="quiet">
            {formatDate(dueDate, 'month')}
          </Text>
        </View>
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {workout.name}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={2}>
            <Text variant="small" weight="semibold" tone={TONES[stage]}>
              {standing}
            </Text>
            {typeset(` · ${detail}`)}
          </Text>
        </View>
        {!changeable && <Icon glyph={ChevronRight} tone="quiet" size={18} />}
      </Touchable>
      {changeable && (
        <IconButton
          compact
          className="-mr-3"
          icon={Ellipsis}
          tone="quiet"
          label={t('assignments.actionsFor', { name })}
          onPress={() => actions.change(assignment)}
        />
      )}
    </View>
  );
}
