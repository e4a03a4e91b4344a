import type { ToneName } from './colors';

const PASTEL_TONES: ToneName[] = ['accent', 'amber', 'blue', 'teal', 'violet', 'green', 'rose'];

/** A name maps to the same tone on every screen. */
export function getToneForName(name: string): ToneName {
  const checksum = [...name].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1009,
    0,
  );
  return PASTEL_TONES[checksum % PASTEL_TONES.length] ?? 'accent';
}
