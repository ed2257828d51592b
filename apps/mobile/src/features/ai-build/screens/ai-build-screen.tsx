import { Button } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { BuildFields } from '@/features/ai-build/components/build-fields';
import { BuildProgress } from '@/features/ai-build/components/build-progress';
import { BuiltDraft } from '@/features/ai-build/components/built-draft';
import { useAiBuild } from '@/features/ai-build/hooks/use-ai-build';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function AiBuildScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, draft, cancel, startOver } = useAiBuild();

  if (draft) {
    return <BuiltDraft draft={draft} onStartOver={startOver} />;
  }

  return (
    <Screen
      header={<PageHeader title={t('aiBuild.title')} />}
      footer={
        form.busy ? (
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={cancel}
          />
        ) : (
          <SubmitButton label={t('aiBuild.build')} form={form} />
        )
      }
    >
      {form.busy ? (
        <BuildProgress goal={form.getValues('goal')} />
      ) : (
        <>
          <BuildFields control={form.control} />
          <Text variant="small" tone="quiet" className="pt-2">
            {t('aiBuild.privacy')}
          </Text>
        </>
      )}
    </Screen>
  );
}
