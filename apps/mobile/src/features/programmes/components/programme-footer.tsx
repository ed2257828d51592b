import { Button } from '@/components/ui/button';
import type { ProgrammeActions } from '@/features/programmes/hooks/use-programme-actions';
import { useUser } from '@/providers/account-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LABELS = {
  save: 'common.save',
  start: 'programmes.editor.start',
  assign: 'programmes.editor.assign'
} as const;

interface Props {
  saved: boolean;
  actions: ProgrammeActions;
}

export function ProgrammeFooter({ saved, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const offered: (keyof typeof LABELS)[] =
    useUser().role === 'trainer'
      ? ['save', 'start', 'assign']
      : ['save', 'start'];
  const main = saved ? offered.at(-1) : 'save';

  return (
    <View className="flex-row gap-2">
      {offered.map(action => (
        <Button
          key={action}
          variant={action === main ? 'solid' : 'outline'}
          className="flex-1 px-1"
          label={t(LABELS[action])}
          onPress={actions[action]}
        />
      ))}
    </View>
  );
}
