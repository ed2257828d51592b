import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import {
  useInnerTemplate,
  type InnerTemplateOptions
} from '@/features/programmes/hooks/use-inner-template';
import { TemplateEditor } from '@/features/templates/components/template-editor';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function TemplateSheet({
  onDone,
  ...options
}: InnerTemplateOptions & { onDone(): void }): ReactNode {
  const inner = useInnerTemplate(options);

  return (
    <>
      <View className="flex-1 border-t border-line bg-page">
        <TemplateEditor {...inner} />
      </View>
      <View className="gap-2 border-t border-line px-4 py-3">
        <Text variant="small" tone="quiet">
          {t(`programmes.template.${options.isNew ? 'savedWith' : 'shared'}`)}
        </Text>
        <Button
          label={t('common.done')}
          disabled={Boolean(inner.nameError)}
          onPress={onDone}
        />
      </View>
    </>
  );
}

export function openTemplateSheet(
  options: InnerTemplateOptions
): Promise<void> {
  return openSheet({
    title: t(
      options.isNew ? 'templates.editor.newTitle' : 'programmes.day.edit'
    ),
    variant: 'tall',
    render: close => <TemplateSheet {...options} onDone={() => close()} />
  });
}
