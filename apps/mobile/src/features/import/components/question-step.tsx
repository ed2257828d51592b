import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { StepButtons } from '@/features/import/components/step-buttons';
import { StepScreen } from '@/features/import/components/step-screen';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import type { StepOf } from '@/features/import/import.types';
import { haptic } from '@/lib/haptics';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const OPTIONS = {
  weightUnit: ['kg', 'lb'],
  distanceUnit: ['km', 'mi', 'm', 'yd'],
  dateOrder: ['dayFirst', 'monthFirst']
} as const;

export function QuestionStep({
  file,
  answers: given
}: StepOf<'asking'>): ReactNode {
  const { t } = useTranslation();
  const { answer } = useImportFlow();
  const [answers, setAnswers] = useState(given);

  return (
    <StepScreen
      fileName={file.name}
      className="gap-6"
      footer={
        <StepButtons
          label={t('importing.questions.next')}
          disabled={file.questions.some(({ about }) => !answers[about])}
          onPress={() => answer(file, answers)}
        />
      }
    >
      {file.questions.map(({ about, example }) => (
        <View key={about} className="gap-1">
          <Text role="heading" variant="subheading">
            {t(`importing.questions.${about}.title`)}
          </Text>
          <Text tone="quiet">
            {t(`importing.questions.${about}.example`, { example })}
          </Text>
          <Card
            variant="rows"
            className="mt-2"
            role="radiogroup"
            aria-label={t(`importing.questions.${about}.title`)}
          >
            <Ruled>
              {OPTIONS[about].map(option => (
                <ListRow
                  key={option}
                  role="radio"
                  aria-checked={option === answers[about]}
                  title={t(`importing.answers.${option}`)}
                  icon={option === answers[about] ? CircleCheck : Circle}
                  iconTone={option === answers[about] ? 'ember-ink' : 'quiet'}
                  trailing={null}
                  className="min-h-12"
                  onPress={() => {
                    haptic('selection');
                    setAnswers({ ...answers, [about]: option });
                  }}
                />
              ))}
            </Ruled>
          </Card>
        </View>
      ))}
    </StepScreen>
  );
}
