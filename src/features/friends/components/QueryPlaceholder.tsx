import { type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode } from 'react';

import { ErrorState } from '../../../components/ErrorState';
import { Group } from '../../../components/Group';
import { Skeleton } from '../../../components/Skeleton';

interface QueryPlaceholderProps {
  query: UseQueryResult;
  rowCount?: number;
}

/** The loading or error state of a list whose `query` has no data. */
export function QueryPlaceholder({ query, rowCount }: QueryPlaceholderProps): ReactNode {
  if (!query.error) return <Skeleton shape="row" count={rowCount} />;
  return (
    <Group>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </Group>
  );
}
