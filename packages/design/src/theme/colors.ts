export const darkColors = {
  background: '#0E1318',
  surface: '#151C22',
  surfaceRaised: '#1E272F',
  border: '#26313A',
  text: '#F4F8FB',
  muted: '#9AA8B3',
  mutedSubtle: '#232D36',
  accent: '#7DD3FC',
  accentSubtle: '#1B3140',
  onAccent: '#06202E',
  accentSecondary: '#C4B5FD',
  accentSecondarySubtle: '#2A2942',
  success: '#4ADE80',
  successSubtle: '#173326',
  warning: '#FBBF24',
  /** For bars, lines and drawings. The light theme's `warning` is dark enough for text, and so looks brown. */
  warningFill: '#FBBF24',
  warningSubtle: '#342D16',
  danger: '#F98080',
  dangerSubtle: '#382428',
  outgoingMessage: '#0B5578',
  switchTrack: '#0284C7',
  white: '#FFFFFF',
  black: '#000000',
  backdrop: '#000000A6',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F3F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E8EEF2',
  border: '#DCE4EA',
  text: '#101820',
  muted: '#55646F',
  mutedSubtle: '#E8EEF2',
  accent: '#0369A1',
  accentSubtle: '#DBF0FD',
  onAccent: '#FFFFFF',
  accentSecondary: '#6D28D9',
  accentSecondarySubtle: '#ECE7FE',
  success: '#147A3A',
  successSubtle: '#DCFAE6',
  warning: '#AD4E08',
  warningFill: '#F28100',
  warningSubtle: '#FEF1C7',
  danger: '#BE1C1C',
  dangerSubtle: '#FEE4E2',
  outgoingMessage: '#0369A1',
  switchTrack: '#0369A1',
  white: '#FFFFFF',
  black: '#000000',
  backdrop: '#10182073',
};

/** A colour that has a matching `<tone>Subtle` background. */
export type Tone = 'muted' | 'accent' | 'accentSecondary' | 'success' | 'warning' | 'danger';

export function getFillColorName(tone: Tone): ColorName {
  return tone === 'warning' ? 'warningFill' : tone;
}

const IDENTITY_TONES: Tone[] = ['accent', 'accentSecondary', 'success', 'warning', 'danger'];

/** Gives a person, group or team the same tone on every screen. */
export function getIdentityTone(id: string): Tone {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_TONES[checksum % IDENTITY_TONES.length] ?? 'accent';
}
