import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseNameParts } from './name-parts';

describe('parseNameParts', () => {
  it.each([
    ['Anna Huber', '', 'Anna', 'Huber', ''],
    ['Anna Maria Huber-Lang', '', 'Anna Maria', 'Huber-Lang', ''],
    ['Mag. Dr. Anna Huber', 'Mag. Dr.', 'Anna', 'Huber', ''],
    ['Mag.a Dr.in Anna Huber', 'Mag.a Dr.in', 'Anna', 'Huber', ''],
    ['Mag. (FH) Anna Huber, MBA MSc', 'Mag. (FH)', 'Anna', 'Huber', 'MBA MSc'],
    ['Univ.-Prof. Dipl.-Ing. Karl Weiß', 'Univ.-Prof. Dipl.-Ing.', 'Karl', 'Weiß', ''],
    ['Dr. rer. nat. Karl Weiß', 'Dr. rer. nat.', 'Karl', 'Weiß', ''],
    ['Dr.Karl Weiß', 'Dr.', 'Karl', 'Weiß', ''],
    ['DI Karl Weiß BA', 'DI', 'Karl', 'Weiß', 'BA'],
    ['Ms Jo Reid, LL.M., Ph.D.', 'Ms', 'Jo', 'Reid', 'LL.M. Ph.D.'],
    ['Jo Reid, MRICS', '', 'Jo', 'Reid', 'MRICS'],
    ['Patrick Doyle Jr.', '', 'Patrick', 'Doyle', 'Jr.'],
    ['J. R. Hartley', '', 'J. R.', 'Hartley', ''],
    ['M.A. Hartley', '', 'M.A.', 'Hartley', ''],
    ['Jan van der Berg', '', 'Jan', 'van der Berg', ''],
    ['Dr. von Arnim', 'Dr.', '', 'von Arnim', ''],
    ['Matteo Di Santo', '', 'Matteo', 'Di Santo', ''],
    ['Dr. Ben Schmidt', 'Dr.', 'Ben', 'Schmidt', ''],
    ['Lin Ma', '', 'Lin', 'Ma', ''],
    ['Anna Pol', '', 'Anna', 'Pol', ''],
    ['Phil Lord', '', 'Phil', 'Lord', ''],
    ['Huber, Anna', '', 'Anna', 'Huber', ''],
    ['Huber, Dr. Anna, MBA', 'Dr.', 'Anna', 'Huber', 'MBA'],
    ['Huber, Anna, Mag.', 'Mag.', 'Anna', 'Huber', ''],
    ['Berg, Jan van der', '', 'Jan', 'van der Berg', ''],
    ['Sukarno', '', '', 'Sukarno', ''],
  ])('splits %s', (name, prefix, given, family, suffix) => {
    expect(parseNameParts({ name })).toEqual({ prefix, given, family, suffix });
  });

  it('prefers the parts that staff give', () => {
    const record = { name: 'Dr. Wang Li', givenName: 'Li', familyName: 'Wang' };
    expect(parseNameParts(record)).toMatchObject({ prefix: 'Dr.', given: 'Li', family: 'Wang' });
  });

  it('derives the given name when staff give only the family name', () => {
    const record = { name: 'María José García López', familyName: 'García López' };
    expect(parseNameParts(record)).toMatchObject({ given: 'María José', family: 'García López' });
  });

  it('recovers the parts of a name in either order', () => {
    const nameParts = fc.record({
      prefix: fc.constantFrom('', 'Dr.', 'Mag. Dr.', 'Dipl.-Kfm.', 'Prof'),
      given: fc.constantFrom('Zoë', 'Anna-Lena', 'Hans Peter', 'Łukasz', 'Al'),
      family: fc.constantFrom('Yıldız', "O'Neill", 'de la Cruz', 'Huber-Lang', 'von Arnim'),
      suffix: fc.constantFrom('', 'MBA', 'LL.M.', 'BSc MA'),
    });
    fc.assert(
      fc.property(nameParts, fc.boolean(), (parts, isFamilyFirst) => {
        const { prefix, given, family, suffix } = parts;
        const name = isFamilyFirst
          ? `${family}, ${prefix} ${given}, ${suffix}`
          : `${prefix} ${given} ${family} ${suffix}`;
        expect(parseNameParts({ name })).toEqual(parts);
      }),
    );
  });

  it('loses no character of any name', () => {
    const word = fc.oneof(fc.constantFrom('Dr.', 'MBA', 'van', ',', 'Frau', 'Anna'), fc.string());
    const sortCharacters = (text: string) => [...text.replaceAll(/[\s,]/g, '')].sort();
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const name = words.join(' ');
        const partsText = Object.values(parseNameParts({ name })).join('');
        expect(sortCharacters(partsText)).toEqual(sortCharacters(name));
      }),
    );
  });
});
