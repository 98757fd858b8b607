import type { Device } from '@wardroom/contracts/auth';

// Metro selects the file.

/** Names the phone by its model. */
export function getDevice(): Device;
export function getLanguage(): string;
