import type { Device } from '@wardroom/contracts/auth';

/** Names the phone by its model. Metro selects the file. */
export function getDevice(): Device;
