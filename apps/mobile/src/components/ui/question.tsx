import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { haptic } from '@/lib/haptics';
import { t } from 'i18next';
import { View } from 'react-native';

interface Question {
  title: string;
  /** The consequence. */
  message: string;
}

interface Answer<Value> {
  label: string;
  value: Value;
  variant: 'solid' | 'outline' | 'danger';
}

/** Two answers stand side by side; more are stacked. Undefined if dismissed. */
export function ask<const Value>({
  title,
  message,
  answers
}: Question & { answers: Answer<Value>[] }): Promise<Value | undefined> {
  const stacked = answers.length > 2;

  return openSheet<Value>({
    title,
    render: close => (
      <>
        <Text tone="quiet">{message}</Text>
        <View className={stacked ? 'gap-2' : 'flex-row gap-2'}>
          {answers.map(({ label, value, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              className={stacked ? '' : 'flex-1 px-2'}
              onPress={() => {
                if (variant === 'danger') {
                  haptic('warning');
                }

                close(value);
              }}
            />
          ))}
        </View>
      </>
    )
  });
}

interface Confirmation extends Question {
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

export async function askToConfirm({
  confirm,
  cancel = t('common.cancel'),
  danger,
  ...question
}: Confirmation): Promise<boolean> {
  const answer = await ask<boolean>({
    ...question,
    answers: [
      { label: cancel, value: false, variant: 'outline' },
      { label: confirm, value: true, variant: danger ? 'danger' : 'solid' }
    ]
  });

  return answer === true;
}
