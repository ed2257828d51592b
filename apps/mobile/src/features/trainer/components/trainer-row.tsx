import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { LoadingRows } from '@/components/ui/states';
import { useTrainer } from '@/features/trainer/hooks/use-trainer';
import { failureText } from '@/lib/failure.utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NamedTrainer({
  name,
  username
}: {
  name: string;
  username: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const title = name || t('auth.roles.trainer');

  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      detail={username ? t('settings.handle', { username }) : undefined}
    />
  );
}

/** The user's own trainer, read from the server. */
export function TrainerRow({ trainerId }: { trainerId: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = useTrainer(trainerId);

  if (data) {
    return <NamedTrainer name={data.displayName} username={data.username} />;
  }

  if (isPaused) {
    return (
      <ListRow title={t('auth.roles.trainer')} detail={t('trainer.offline')} />
    );
  }

  return error ? (
    <ListRow
      title={t('auth.roles.trainer')}
      detail={failureText(error)}
      trailing={
        <Button
          compact
          variant="link"
          label={t('common.retry')}
          onPress={() => refetch()}
        />
      }
    />
  ) : (
    <LoadingRows rows={1} />
  );
}
