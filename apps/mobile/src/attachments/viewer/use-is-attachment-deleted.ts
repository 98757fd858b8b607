import { matchQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/context';
import { getFileQueryKey } from '../attachment-cache';

/**
 * Becomes true when `deleteCachedAttachment` removes the attachment's query. `useQuery` does not
 * report a removal, and keeps returning the URI.
 */
export function useIsAttachmentDeleted(attachmentId: string): boolean {
  const { queryClient } = useServices();
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    const queryKey = getFileQueryKey(attachmentId, 'original', 'uri');
    return queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'removed' && matchQuery({ queryKey }, event.query)) setIsDeleted(true);
    });
  }, [queryClient, attachmentId]);
  return isDeleted;
}
