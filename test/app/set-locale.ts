import { Settings } from 'luxon';

// Luxon would otherwise format dates in the machine's locale.
Settings.defaultLocale = 'en-US';
