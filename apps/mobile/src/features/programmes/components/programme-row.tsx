import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/number-format.utils';
import type { Programme } from '@ironcue/domain/records/programme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ProgrammeRow({
  programme: { id, name, weeks, days }
}: {
  programme: Programme;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={name}
      detail={joinDetails(
        t('programmes.weeks', { count: weeks }),
        t('counts.workouts', { count: days.length })
      )}
      className="border-b border-line py-3"
      onPress={() =>
        navigation.navigate('ProgrammeEditor', { programmeId: id })
      }
    />
  );
}
