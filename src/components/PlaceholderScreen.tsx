import { type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { StackScreen } from './StackScreen';

interface PlaceholderScreenProps {
  title?: string;
  /** Rendered while `error` is null. */
  skeleton: ReactNode;
  error: Error | null;
  onRetry: () => void;
}

/** Replaces a screen whose data is loading or failed to load. */
export function PlaceholderScreen({ title, skeleton, error, onRetry }: PlaceholderScreenProps): ReactNode {
  return (
    <StackScreen title={title} isCentered={error !== null}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : skeleton}
    </StackScreen>
  );
}
