import type { Contact } from '@chamberline/contract/contacts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildContactIndex } from './contact-index';
import { createResultList } from './result-list';
import { searchContacts } from './search-contacts';
import { createTextAnalyser } from './text-analyser';

type Directory = Record<string, Partial<Contact>>;

const analyser = createTextAnalyser([]);
const BLANK_CONTACT = {
  name: 'Quilla Oxendine',
  role: '',
  department: '',
  topics: [],
  keywords: [],
};

function searchDirectory(directory: Directory, text: string) {
  const contacts = Object.entries(directory).map(
    ([id, fields]) => ({ ...BLANK_CONTACT, id, ...fields }) as Contact,
  );
  return createResultList(searchContacts(buildContactIndex(contacts, analyser), text), 1);
}

function findIds(directory: Directory, text: string) {
  return searchDirectory(directory, text).items.map(({ id }) => id);
}

const NAMES = [
  'Dr. Jonas Müller',
  'Mia Müller',
  'Karl Weiß',
  'Zeynep Yıldız',
  'Sabine Roemer',
  'Łukasz Đorđević',
  'Mag.a Anna-Lena Huber-Lang, LL.M.',
  'Jan van der Berg',
  'Liam O’Connor',
  'Will Smith',
  'Eva Smith',
  'Thomas Martin',
  'Martin Thomas',
  'Josef Mayr',
  'Sinéad Wright',
  'Piotr Szymański',
  'Luc Rousseau',
  'Ida Busch',
];
const NAME_DIRECTORY = Object.fromEntries(NAMES.map((name) => [name, { name }]));

const TOPICS = [
  'Export documents',
  'Customs',
  'E-commerce',
  'Cash flow',
  'Payroll',
  'VAT',
  'R&D',
  'IT security',
  'Dismissal',
  'Fire safety',
  'Debt recovery',
  'In-house training',
  'Delivery terms',
  'Insolvenz',
  'Lehrvertrag',
  'Lehrabschlussprüfung',
  'Seilbahnkonzession',
  'Förderungen',
  'Forderungen',
  'Mietrecht',
];
const TOPIC_DIRECTORY = Object.fromEntries(TOPICS.map((topic) => [topic, { topics: [topic] }]));

describe('order', () => {
  it('is exact name, name prefix, topic or keyword, department or role, then loose', () => {
    const directory = {
      loose: { topics: ['Subsidies'] },
      role: { role: 'Grant' },
      keyword: { keywords: ['regional grant schemes for farms'] },
      namePrefix: { name: 'Ann Grantham' },
      exactName: { name: 'Grant' },
    };
    expect(findIds(directory, 'grant')).toEqual(Object.keys(directory).toReversed());
  });

  it('puts a whole topic before part of a longer one', () => {
    const directory = { part: { topics: ['Export controls'] }, whole: { keywords: ['export'] } };
    expect(findIds(directory, 'export')).toEqual(['whole', 'part']);
  });

  const grantDirectory = { person: { name: 'Hugh Grant' }, topic: { topics: ['Grants'] } };

  it('reads a word in a sentence as a topic before a name', () => {
    expect(findIds(grantDirectory, 'I need a grant')).toEqual(['topic', 'person']);
  });

  it('reads the word after a salutation as a name only', () => {
    expect(findIds(grantDirectory, 'Mr Grant')).toEqual(['person']);
  });

  it('finds a department whose name holds filler words', () => {
    const directory = {
      topic: { topics: ['Money laundering'] },
      department: { department: 'Money Matters' },
    };
    expect(findIds(directory, 'money matters')).toEqual(['department']);
  });

  it('combines a name with a topic', () => {
    const directory = {
      tax: { name: 'Ann Hill', topics: ['Tax'] },
      customs: { name: 'Bob Hill', topics: ['Customs'] },
    };
    expect(findIds(directory, 'hill customs')).toEqual(['customs']);
  });

  it('lists a name that sounds alike after the name as typed', () => {
    const directory = { alike: { name: 'Jo Mayr' }, typed: { name: 'Jo Meier' } };
    expect(findIds(directory, 'Meier')).toEqual(['typed', 'alike']);
  });
});

describe('names', () => {
  it.each([
    ['a digraph', 'jonas mueller', 'Dr. Jonas Müller'],
    ['a dropped umlaut', 'jonas muller', 'Dr. Jonas Müller'],
    ['a decomposed umlaut', 'Jonas Mu\u0308ller', 'Dr. Jonas Müller'],
    ['an umlaut for a digraph', 'Römer', 'Sabine Roemer'],
    ['ss for ß', 'weiss', 'Karl Weiß'],
    ['a Turkish name', 'yildiz', 'Zeynep Yıldız'],
    ['stroked letters', 'lukasz dordevic', 'Łukasz Đorđević'],
    ['an initial', 'M. Müller', 'Mia Müller'],
    ['a title', 'Herr Dr. Müller', 'Dr. Jonas Müller'],
    ['half of a double name', 'Frau Lang', 'Mag.a Anna-Lena Huber-Lang, LL.M.'],
    ['joined particles', 'vanderberg', 'Jan van der Berg'],
    ['a dropped apostrophe', 'oconnor', 'Liam O’Connor'],
    ['a stop word as a name', 'will smith', 'Will Smith'],
    ['the given name first', 'Martin Thomas', 'Martin Thomas'],
    ['the family name first', 'Thomas, Martin', 'Martin Thomas'],
  ])('matches %s literally: %s', (_case, text, expected) => {
    const { items, approximate } = searchDirectory(NAME_DIRECTORY, text);
    expect({ id: items[0]?.id, approximate }).toEqual({ id: expected, approximate: false });
  });

  it.each([
    ['Yidliz', 'Zeynep Yıldız'],
    ['Eva Smiht', 'Eva Smith'],
    ['Meier', 'Josef Mayr'],
    ['Shinade Rite', 'Sinéad Wright'],
    ['Schimanski', 'Piotr Szymański'],
    ['Russo', 'Luc Rousseau'],
  ])('matches the mistyped or misheard %s approximately', (text, expected) => {
    const { items, approximate } = searchDirectory(NAME_DIRECTORY, text);
    expect({ id: items[0]?.id, approximate }).toEqual({ id: expected, approximate: true });
  });
});

describe('topics', () => {
  it.each([
    ['a prefix', 'insol', 'Insolvenz'],
    ['a typo', 'payrlol', 'Payroll'],
    ['an English inflection', 'dismissed', 'Dismissal'],
    ['a German inflection', 'Lehrverträge', 'Lehrvertrag'],
    ['a dropped hyphen', 'ecommerce', 'E-commerce'],
    ['a dropped space', 'cashflow', 'Cash flow'],
    ['an extra space', 'pay roll', 'Payroll'],
    ['the end of a compound', 'Abschlussprüfung', 'Lehrabschlussprüfung'],
    ['an inflected part of a compound', 'Konzessionen', 'Seilbahnkonzession'],
    ['a longer compound', 'Insolvenzantrag', 'Insolvenz'],
    ['an abbreviation with dots', 'V.A.T.', 'VAT'],
    ['an abbreviation with an ampersand', 'r & d', 'R&D'],
    ['an abbreviation that is a stop word', 'it', 'IT security'],
    ['a word with its umlaut', 'Förderung', 'Förderungen'],
    ['a word that has no umlaut', 'Forderung', 'Forderungen'],
    ['an English question', 'who do I ask about VAT on bicycles?', 'VAT'],
    ['a German question', 'Mein Vermieter will mehr, was kann ich tun?', 'Mietrecht'],
    ['an everyday word', 'pleite', 'Insolvenz'],
    ['an everyday phrase', 'fire someone', 'Dismissal'],
    ['a phrase with other words in it', "my client still won't pay", 'Debt recovery'],
    ['a mistyped everyday word', 'bankrupcy', 'Insolvenz'],
    ['a translation', 'Zoll', 'Customs'],
    ['a narrower subject', 'severance', 'Dismissal'],
  ])('matches %s: %s', (_case, text, expected) => {
    expect(findIds(TOPIC_DIRECTORY, text)[0]).toBe(expected);
  });

  it('does not read "Fire safety" as dismissal', () => {
    expect(findIds(TOPIC_DIRECTORY, 'sack')).toEqual(['Dismissal']);
  });
});

describe('restraint', () => {
  it.each([
    'qxzvk',
    '?!',
    'pizza',
    'pizza delivery',
    'horse',
    'customer',
    'Staubsauger',
    'who can help me',
    'wie hoch ist der Großglockner',
  ])('finds nobody for %s', (text) => {
    expect(findIds({ ...NAME_DIRECTORY, ...TOPIC_DIRECTORY }, text)).toEqual([]);
  });
});

describe('match', () => {
  it('names the field and highlights the matching word', () => {
    const directory = { id: { topics: ['Sanctions'], keywords: ['dual-use export licence'] } };
    expect(searchDirectory(directory, 'expor').items[0].match).toEqual({
      field: 'keyword',
      text: 'dual-use export licence',
      highlights: [{ start: 9, end: 15 }],
    });
  });

  it('counts offsets in UTF-16 units of the stored text', () => {
    const directory = { id: { topics: ['🚚 Maße für Zo\u0308lle'] } };
    const { match } = searchDirectory(directory, 'zoelle').items[0];
    expect(match?.highlights).toEqual([{ start: 12, end: 18 }]);
  });
});

describe('properties', () => {
  const directory = { ...NAME_DIRECTORY, ...TOPIC_DIRECTORY };

  it('puts a contact first for its own name or topic, in any case and normal form', () => {
    const text = fc.constantFrom(...NAMES, ...TOPICS);
    fc.assert(
      fc.property(text, fc.boolean(), fc.constantFrom('NFC', 'NFD'), (id, isUpperCase, form) => {
        const typed = (isUpperCase ? id.toUpperCase() : id.toLowerCase()).normalize(form);
        expect(findIds(directory, typed)[0]).toBe(id);
      }),
    );
  });

  it('keeps a contact listed while its name or topic is being typed', () => {
    const text = fc.constantFrom(...NAMES.filter((name) => !name.includes('.')), ...TOPICS);
    fc.assert(
      fc.property(text, fc.integer({ min: 2, max: 20 }), (id, length) => {
        expect(findIds(directory, id.slice(0, length))).toContain(id);
      }),
    );
  });

  it('returns sorted, disjoint highlights within the text for any query', () => {
    const word = fc.oneof(fc.constantFrom(...NAMES, ...TOPICS), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(fc.array(word, { maxLength: 4 }), (words) => {
        for (const { match } of searchDirectory(directory, words.join(' ')).items) {
          const offsets = match!.highlights.flatMap(({ start, end }) => [start, end]);
          expect(offsets).toEqual([...new Set(offsets)].sort((left, right) => left - right));
          expect(offsets.at(-1)).toBeLessThanOrEqual(match!.text.length);
        }
      }),
    );
  });
});

describe('near words', () => {
  it('corrects a word in which the wrong letter is doubled', () => {
    expect(findIds({ payroll: { topics: ['Payroll'] } }, 'payrrol')).toEqual(['payroll']);
  });

  it('does not read a German word as an inflection of an English word', () => {
    expect(findIds({ lease: { topics: ['Rent review'] } }, 'Rente')).toEqual([]);
  });

  it('does not join fillers into an inflection of a topic', () => {
    const directory = { india: { topics: ['Indien'] }, turkey: { topics: ['Türkei'] } };
    expect(findIds(directory, 'Wir wollen in die Türkei')).toEqual(['turkey']);
  });
});
