import { expect, test } from 'vitest';
import { createSingleLineSchema } from './fields';

test.each(['Müller Law', ' Müller Law ', 'Mu\u0308ller Law', 'Müller\u00A0Law'])(
  '%j is stored in one canonical form',
  (text) => {
    expect(createSingleLineSchema(20).parse(text)).toBe('Müller Law');
  },
);
