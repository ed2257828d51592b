import { Failed } from '@/components/ui/states';
import { useServices } from '@/providers/services-context';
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

/** Reports a failed render or read below it, and shows a message with a retry. */
export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  const { crashes } = useServices();

  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary
          FallbackComponent={Fallback}
          onError={error => crashes.report(error)}
          onReset={reset}
        >
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
