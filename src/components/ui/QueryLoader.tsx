import type { ReactNode } from 'react';

import { ScrollScreen } from './Screen';
import { isUnavailableError, QueryView, type QueryState } from './StateViews';

interface QueryLoaderProps<Data> {
  query: QueryState<Data>;
  /** The header of the loading, error and unavailable states. */
  header: ReactNode;
  skeleton?: ReactNode;
  /** Renders the whole screen once `query` has data. */
  children: (data: Data) => ReactNode;
}

export function QueryLoader<Data>({ query, header, skeleton, children }: QueryLoaderProps<Data>) {
  if (query.data !== undefined && !isUnavailableError(query.error)) return children(query.data);
  return (
    <ScrollScreen header={header}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
