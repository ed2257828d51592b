import { Failed } from '@/components/ui/states';
import { QueryErrorResetBoundary } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

function Fallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Failed message={t('common.screenFailed')} onRetry={resetErrorBoundary} />
  );
}

/** Turns a failed render or read below it into a message with a retry. */
export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary FallbackComponent={Fallback} onReset={reset}>
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
