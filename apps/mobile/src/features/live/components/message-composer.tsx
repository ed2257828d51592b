import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { CueLine } from '@/features/live/components/sent-cues';
import { useSendCue } from '@/features/live/hooks/use-send-cue';
import type { Monitor } from '@/features/live/live.types';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function MessageComposer({ monitor }: { monitor: Monitor }): ReactNode {
  const { t } = useTranslation();
  const { send, busy } = useSendCue(monitor.roomKey, 'message');
  const [text, setText] = useState('');
  const ready = monitor.live && !busy && text.trim() !== '';
  // The full list may be out of view. An adjustment shows on its own card.
  const last = monitor.room.cues.findLast(({ type }) => type !== 'adjust');

  async function submit(): Promise<void> {
    if (ready && (await send({ text }))) {
      // Keeps whatever was typed while it was on its way.
      setText(now => (now.startsWith(text) ? now.slice(text.length) : now));
    }
  }

  return (
    <>
      {last?.accepted === null && (
        <CueLine cue={last} monitor={monitor} lines={1} />
      )}
      <View className="flex-row gap-2">
        <Field
          hideLabel
          label={t('live.monitor.message')}
          placeholder={t('live.monitor.message')}
          className="flex-1"
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
        <IconButton
          variant="solid"
          icon={Send}
          label={t('live.monitor.send')}
          disabled={!ready}
          onPress={submit}
        />
      </View>
    </>
  );
}
