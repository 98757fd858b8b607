import { useQuery } from '@tanstack/react-query';
import { useServices } from './context';
import { readPreference, writePreference, type Preference } from '../database/preferences';

/** The value is undefined until it has been read. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value | undefined, (value: Value) => void] {
  const { database, queryClient, capabilities } = useServices();
  const queryKey = ['preference', preference.key];
  const { data } = useQuery({
    queryKey,
    queryFn: () => readPreference(database, preference),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });

  function setValue(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    writePreference(database, preference, value).catch(capabilities.reportError);
  }

  return [data, setValue];
}
