import { ChooseStep } from '@/features/import/components/choose-step';
import {
  ImportedStep,
  UndoneStep
} from '@/features/import/components/outcome-steps';
import { PreviewStep } from '@/features/import/components/preview-step';
import { QuestionStep } from '@/features/import/components/question-step';
import { WorkStep } from '@/features/import/components/work-step';
import { useImportStep } from '@/features/import/hooks/use-import-flow';
import type { ReactNode } from 'react';

export function ImportScreen(): ReactNode {
  const step = useImportStep();

  switch (step.name) {
    case 'choosing':
      return <ChooseStep {...step} />;
    case 'working':
      return <WorkStep {...step} />;
    case 'asking':
      return <QuestionStep {...step} />;
    case 'previewing':
      return <PreviewStep {...step} />;
    case 'imported':
      return <ImportedStep {...step} />;
    case 'undone':
      return <UndoneStep {...step} />;
  }
}
