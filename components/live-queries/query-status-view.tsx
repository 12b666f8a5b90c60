import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LiveStatusView } from './live-status-view';

interface QueryStatusViewProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  skeleton?: ReactElement;
}

/** What a screen shows while a callable's result is missing. */
export function QueryStatusView({ query, skeleton }: QueryStatusViewProps): ReactElement {
  return (
    <LiveStatusView
      status={query.isError ? 'unavailable' : 'loading'}
      onRetry={query.refetch}
      skeleton={skeleton}
    />
  );
}
