import { useMemo } from 'react';
import { queryUnsentMessages } from '../database/chat/queries';
import { useQueryValues } from '../database/use-query-values';
import { useServices } from '../services/context';

/** Counts the pending and failed messages, which sign-out would discard. It needs no `ChatProvider`. */
export function useUnsentMessageCount(): number {
  const { database } = useServices();
  const query = useMemo(() => queryUnsentMessages(database), [database]);
  return useQueryValues(query)?.length ?? 0;
}
