import type { ReactNode } from 'react';
import { Button } from './button';
import { describeError } from './describe-error';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';

interface RequestStateProps {
  failureTitle: string;
  /** Null while the request is in flight. */
  errorCode: string | null;
  onRetry: () => void;
}

/** Takes the position of content that has not loaded. */
export function RequestState({ failureTitle, errorCode, onRetry }: RequestStateProps): ReactNode {
  if (errorCode === null) return <LoadingState />;
  return (
    <EmptyState
      icon={errorCode === 'network_error' ? 'offline' : 'warning'}
      title={failureTitle}
      message={describeError(errorCode)}
    >
      <Button variant="secondary" icon="retry" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
