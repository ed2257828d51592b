import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useKeptDrafts } from '@/features/history/hooks/use-history';
import { formatDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { workoutName } from '@/lib/workout-name.utils';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  /** Only this session's. */
  sessionId?: string;
}

function DraftCards({ sessionId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useKeptDrafts()
    .filter(
      ({ revision }) => !sessionId || revision.original.session.id === sessionId
    )
    .map(({ subject, revision: { original, details } }) => (
      <Card key={original.session.id} variant="caution" className="py-0">
        <ListRow
          icon={Pencil}
          iconTone="caution"
          title={t('history.unsaved')}
          detail={joinDetails(
            workoutName(details),
            formatDate(details.date, 'dayMonthYear')
          )}
          onPress={() =>
            'date' in subject
              ? navigation.navigate('PastWorkout', subject)
              : navigation.navigate('SessionEditor', subject)
          }
        />
      </Card>
    ));
}

/** The way back to edits that were open when the app closed. Beneath the editor it reads nothing. */
export function KeptDrafts(props: Props): ReactNode {
  return useIsFocused() && <DraftCards {...props} />;
}
