import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/context';
import { readDrafts, type DraftsByKey } from '../draft';

/** Read when the screen gains focus, so that typing in a conversation renders nothing here. */
export function useDrafts(): DraftsByKey | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: ['drafts'],
    // A reader waits for the writer of the last keystroke.
    queryFn: () => database.read(() => readDrafts(database)),
    subscribed: useIsFocused(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}
