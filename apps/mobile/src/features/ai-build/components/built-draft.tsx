import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { askToDiscard } from '@/components/ui/use-leave-guard';
import { ProgrammePage } from '@/features/programmes/components/programme-page';
import { useProgrammeSource } from '@/features/programmes/hooks/use-programme-draft';
import type { ProgrammeDraft } from '@ironcue/domain/programmes/draft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  draft: ProgrammeDraft;
  onStartOver(): void;
}

/** The ordinary editor, but with no slot: nothing reaches the device before Save. */
export function BuiltDraft({ draft, onStartOver }: Props): ReactNode {
  const { t } = useTranslation();
  const source = useProgrammeSource(null);
  const notice = (
    <Card className="mx-4 mt-4 flex-row items-center gap-1 py-2 pr-1">
      <Text variant="small" tone="quiet" className="flex-1">
        {t('aiBuild.draft')}
      </Text>
      <Button
        compact
        variant="link"
        label={t('aiBuild.startOver')}
        onPress={async () => (await askToDiscard()) && onStartOver()}
      />
    </Card>
  );

  return (
    source && (
      <ProgrammePage {...source} slot={null} kept={draft} notice={notice} />
    )
  );
}
