import {
  formatDate,
  formatRecentDate,
  formatTimeOfDay
} from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { Tone } from '@/theme/theme';
import type { Attention } from '@ironcue/domain/coaching/attention';
import type { Client } from '@ironcue/domain/coaching/client';
import { inviteLink, type Invite } from '@ironcue/domain/coaching/invite';
import { daysBetween, localDateOf } from '@ironcue/domain/dates';
import { t } from 'i18next';

export const ATTENTION_TONES = {
  missed: 'alert',
  programmeEnding: 'caution',
  notSynced: 'quiet'
} as const satisfies Record<Attention['reason'], Tone>;

export function clientName({
  displayName,
  username
}: Pick<Client, 'displayName' | 'username'>): string {
  return displayName || username || t('clients.unnamed');
}

/** As `formatRecentDate`, with "tomorrow" and the weekdays ahead too. */
function formatNearDate(date: string, today: string): string {
  const ahead = daysBetween(today, date);

  if (ahead === 1) {
    return t('clients.tomorrow');
  }

  return ahead > 1 && ahead < 7
    ? formatDate(date, 'weekday')
    : formatRecentDate(date, today);
}

/** `today` is the client's. */
export function attentionText(attention: Attention, today: string): string {
  switch (attention.reason) {
    case 'missed':
      return t('clients.attention.missed', { count: attention.count });
    case 'notSynced':
      return t('clients.attention.notSynced', {
        date: formatRecentDate(attention.since, today)
      });
    case 'programmeEnding':
      return t(
        `clients.attention.${attention.lastDate < today ? 'ended' : 'ending'}`,
        {
          date: formatNearDate(attention.lastDate, today)
        }
      );
  }
}

/** A row's second line: why to look at them, or else their last and next workouts. */
export function clientStatus({
  attention: [reason],
  lastSessionDate,
  next,
  today
}: Client): string {
  const last = lastSessionDate && {
    date: formatRecentDate(lastSessionDate, today)
  };

  return reason
    ? joinDetails(
        attentionText(reason, today),
        last && t('clients.list.lastTrained', last)
      )
    : joinDetails(
        last ? t('clients.list.trained', last) : t('clients.list.neverTrained'),
        next
          ? t('clients.list.next', {
              date: formatNearDate(next.dueDate, today)
            })
          : t('clients.list.nothingNext')
      );
}

export function adherenceText(value: number | null): string {
  return value === null
    ? t('clients.noAdherence')
    : t('clients.adherence', { value });
}

export function expiryText({ expiresAt }: Invite): string {
  return t('clients.invite.expires', {
    date: formatDate(localDateOf(new Date(expiresAt)), 'dayMonth'),
    time: formatTimeOfDay(expiresAt)
  });
}

export function inviteMessage(invite: Invite, appAddress: string): string {
  return t('clients.invite.message', {
    link: inviteLink(appAddress, invite.code),
    code: invite.code,
    expiry: expiryText(invite)
  });
}

export function linkDateText({ linkedAt }: Client): string {
  return formatDate(localDateOf(new Date(linkedAt)), 'dayMonthYear');
}
