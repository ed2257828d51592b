import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { ChangeList } from '@/features/templates/components/change-list';
import { saveAsTemplate } from '@/features/templates/components/save-as-template';
import { useTemplateRevision } from '@/features/templates/hooks/use-template-revision';
import type { Workout } from '@ironcue/domain/training/workout';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** For the Summary: offers to save the workout as a template, or to update the one used. */
export function TemplateOffer({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const revision = useTemplateRevision(workout);
  const [outcome, setOutcome] = useState<string>();

  async function saveNew(): Promise<void> {
    if (await saveAsTemplate(workout)) {
      setOutcome(t('templates.offer.saved'));
    }
  }

  if (outcome) {
    return (
      <Card variant="rows" role="status">
        <ListRow icon={Check} iconTone="done" title={outcome} />
      </Card>
    );
  }

  if (revision === null) {
    return (
      <Card variant="rows">
        <ListRow
          icon={BookmarkPlus}
          aria-label={t('templates.offer.save')}
          title={t('templates.offer.save')}
          detail={t('templates.offer.saveWhy')}
          onPress={saveNew}
        />
      </Card>
    );
  }

  if (!revision?.changes.length) {
    return null;
  }

  const { name, changes, apply } = revision;

  async function update(): Promise<void> {
    if (await attempt(apply)) {
      setOutcome(t('templates.offer.updated', { name }));
    }
  }

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('templates.offer.title', { name })}
      </Text>
      <ChangeList changes={changes} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow px-3"
          label={t('templates.offer.saveNew')}
          onPress={saveNew}
        />
        <Button
          variant="selected"
          className="grow px-3"
          label={t('templates.offer.update')}
          onPress={update}
        />
      </View>
    </Card>
  );
}
