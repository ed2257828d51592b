import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import {
  useWaitingEdits,
  useWaitingOffer
} from '@/features/assignments/hooks/use-waiting-updates';
import type { Edit } from '@/features/assignments/updates.repository';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function UpdateNotice({ edit }: { edit: Edit }): ReactNode {
  const { t } = useTranslation();
  const offer = useWaitingOffer(edit);
  const title = t('assignments.update.title');

  return (
    offer && (
      <Card role="group" aria-label={title}>
        <View>
          <Text weight="semibold">{title}</Text>
          <Text variant="small" tone="quiet">
            {offer.message}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            className="flex-1 px-2"
            label={t('assignments.update.cancel')}
            onPress={() => offer.answer(false)}
          />
          <Button
            variant="selected"
            className="flex-1 px-2"
            label={t('assignments.update.confirm')}
            onPress={() => offer.answer(true)}
          />
        </View>
      </Card>
    )
  );
}

/** The updates that could not be offered when their edits were saved. */
export function UpdateNotices(): ReactNode {
  return useWaitingEdits().map(edit => (
    <UpdateNotice key={edit.key} edit={edit} />
  ));
}
