import { useEffect, useState } from 'react';
import { queryUnsentMessages } from '../database/chat/queries';
import { subscribeToValues } from '../database/json-column';
import { useServices } from '../services/context';

/** Counts the pending and failed messages, which sign-out would discard. It needs no `ChatProvider`. */
export function useUnsentMessageCount(): number {
  const { database } = useServices();
  const [count, setCount] = useState(0);
  useEffect(
    () => subscribeToValues(queryUnsentMessages(database), messages => setCount(messages.length)),
    [database],
  );
  return count;
}
