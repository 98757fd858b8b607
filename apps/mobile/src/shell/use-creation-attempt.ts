import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

/** The team or group of a form's last request, which the server may have created. */
export const creationAttemptSchema = z.object({ id: z.string(), name: z.string() });
type CreationAttempt = z.infer<typeof creationAttemptSchema>;

/**
 * A retry repeats the id, so a lost response or a restart creates nothing twice. After a restart,
 * another name gets a new id, because the restored one would rename what was created.
 */
export function useCreationAttempt(): (
  name: string,
  lastAttempt?: CreationAttempt,
) => CreationAttempt {
  const [newId] = useState(() => generateUuid());
  return (name, lastAttempt) => (lastAttempt?.name === name ? lastAttempt : { id: newId, name });
}
