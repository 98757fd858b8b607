import type { PlatformSignIn } from '../../capabilities';
import type { Settings } from '../settings';

/** Null when `settings` does not configure this platform's provider. Metro selects the file. */
export function createPlatformSignIn(settings: Settings): PlatformSignIn | null;
