import { ListRow } from '@/components/ui/list-row';
import { equipmentName } from '@/features/library/traits.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { ExerciseMatch } from '@ironcue/domain/import/reading.types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  item: ExerciseMatch;
  onPress(item: ExerciseMatch): void;
}

export function MatchRow({ item, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { logged, match, custom } = item;
  const count = logged.sets;
  const equipment = equipmentName((match ?? custom).equipment);

  return (
    <ListRow
      icon={match ? CircleCheck : CirclePlus}
      iconTone={match ? 'done' : 'caution'}
      title={logged.name}
      detail={
        match
          ? joinDetails(
              t('importing.match.as', { count, name: match.name }),
              match.ownerId
                ? t('library.own')
                : !match.name.includes(equipment) && equipment
            )
          : joinDetails(
              t('importing.match.asNew', { count }),
              t(`library.tracking.${custom.tracking}.label`)
            )
      }
      onPress={() => onPress(item)}
    />
  );
}
