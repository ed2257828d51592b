import { askToConfirm } from '@/components/ui/question';
import { toast } from '@/components/ui/toast';
import { peopleText } from '@/features/assignments/assignment-text.utils';
import { sendAssignment } from '@/features/assignments/assignments.repository';
import type {
  AssignChoices,
  Source
} from '@/features/assignments/hooks/use-assign-choices';
import { useRefreshSchedules } from '@/features/assignments/hooks/use-refresh-schedules';
import { failureText, problemText } from '@/lib/failure.utils';
import { useAccount, useUser } from '@/providers/account-context';
import type { SyncState } from '@/sync/sync.types';
import { LIMITS } from '@ironcue/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';

interface Assigning {
  submit(): void;
  busy: boolean;
  failure: string | undefined;
  errors: { source?: string; clients?: string };
}

function clientsError(count: number): string | undefined {
  if (count > LIMITS.assignClients) {
    return problemText('clients_range');
  }

  return count === 0 ? t('assignments.assign.needClient') : undefined;
}

/** Why the server's copy may be older than what this device shows. */
function staleness(
  { unsent, setAside }: SyncState,
  usedIds: Set<string>
): string | undefined {
  if (setAside.some(({ id }) => usedIds.has(id))) {
    return t('assignments.assign.refused');
  }

  return unsent > 0 ? t('assignments.assign.unsent') : undefined;
}

function askAboutPast(count: number): Promise<boolean> {
  return askToConfirm({
    title: t('assignments.assign.past.title'),
    message: t('assignments.assign.past.message', { count }),
    cancel: t('assignments.assign.past.cancel'),
    confirm: t('assignments.assign.past.confirm')
  });
}

export function useAssigning(choices: AssignChoices): Assigning {
  const { kind, source, clients, date, overdue, usedIds } = choices;
  const { api, sync } = useAccount();
  const user = useUser();
  const navigation = useNavigation();
  const refresh = useRefreshSchedules();
  const [checked, setChecked] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const errors = {
    source: source ? undefined : t('assignments.assign.needSource'),
    clients: clients ? clientsError(clients.length) : undefined
  };

  function leave(): void {
    if (clients) {
      navigation.goBack();
    } else {
      navigation.navigate('Home', { screen: 'Today' }, { pop: true });
    }
  }

  /** Resolves to the reason if nothing was sent. */
  async function send({ id, name }: Source): Promise<string | undefined> {
    await sync.syncNow();

    const reason = staleness(sync.state(), usedIds);

    if (reason) {
      return reason;
    }

    await sendAssignment(api, {
      clientIds: (clients ?? [user]).map(person => person.id),
      ...(kind === 'template'
        ? { templateId: id, dueDate: date }
        : { programmeId: id, startDate: date })
    });
    refresh();
    toast(
      clients
        ? t('assignments.assign.assigned', {
            name,
            people: peopleText(clients)
          })
        : t('assignments.assign.planned', { name })
    );

    // The user may have left during a slow request.
    if (navigation.isFocused()) {
      leave();
    }

    return undefined;
  }

  async function submit(): Promise<void> {
    setChecked(true);

    if (
      source &&
      !errors.clients &&
      (!overdue || (await askAboutPast(overdue)))
    ) {
      setBusy(true);
      setFailure(undefined);
      setFailure(await send(source).catch(failureText));
      setBusy(false);
    }
  }

  return { submit, busy, failure, errors: checked ? errors : {} };
}
