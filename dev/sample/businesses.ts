import type { BusinessRecord } from '@chamberline/contract/office/businesses';
import { foldText } from '@chamberline/server/search/fold-text';
import { createSeededRandom, type SeededRandom } from './businesses-random';
import { AREA_CODES, LEGAL_FORMS, STREETS, SURNAMES, TOWNS, TRADES } from './businesses-vocabulary';

const SEED = 4100;
const FIRM_COUNT = 600;
const TOWN_WIDTH_DEGREES = 0.03;

const MEMBER_FIRMS: BusinessRecord[] = [
  {
    id: 'firm-alder',
    name: 'Alder & Finch Joinery',
    trades: ['Joiner'],
    street: '12 Sawmill Lane',
    postcode: '4100',
    town: 'Riverton',
    district: 'Riverton City',
    legalForm: 'Partnership',
    phone: '+44 121 496 0101',
    email: 'workshop@alder-finch.example',
    website: 'www.alder-finch.example',
    lat: 48.3042,
    lng: 14.2921,
    status: 'active',
  },
  {
    id: 'firm-lantern',
    name: 'Lantern Street Bakery',
    trades: ['Baker'],
    street: '3 Lantern Street',
    postcode: '4100',
    town: 'Riverton',
    district: 'Riverton City',
    legalForm: 'Sole trader',
    phone: '+44 121 496 0102',
    email: 'hello@lantern-bakery.example',
    website: null,
    lat: 48.2987,
    lng: 14.3054,
    status: 'dormant',
  },
];

function generateFirm(random: SeededRandom, firmIndex: number): BusinessRecord {
  const addJitter = (degrees: number): number =>
    Number((degrees + (random.getFraction() - 0.5) * TOWN_WIDTH_DEGREES).toFixed(4));

  const { lat, lng, ...address } = random.pickSkewedItem(TOWNS);
  const { trade, nameSuffixes, secondTrade } = random.pickSkewedItem(TRADES);
  const legalForm = random.pickSkewedItem(LEGAL_FORMS);
  const owners = new Set([random.pickItem(SURNAMES)]);
  if (legalForm === 'Partnership') owners.add(random.pickItem(SURNAMES));
  const name = `${[...owners].join(' & ')} ${random.pickItem(nameSuffixes)}`;
  const domain = `${foldText(name).replace(/[^a-z]+/g, '-')}.example`;
  const paddedIndex = String(firmIndex).padStart(3, '0');
  const hasCoordinates = random.isChosen(0.96);
  return {
    id: `firm-${paddedIndex}`,
    name,
    trades: random.isChosen(0.25) ? [trade, secondTrade] : [trade],
    street: `${1 + random.getInteger(90)} ${random.pickItem(STREETS)}`,
    ...address,
    legalForm,
    phone: random.isChosen(0.95) ? `+44 ${random.pickItem(AREA_CODES)} 496 0${paddedIndex}` : null,
    email: random.isChosen(0.8) ? `office@${domain}` : null,
    website: random.isChosen(0.6) ? `www.${domain}` : null,
    lat: hasCoordinates ? addJitter(lat) : null,
    lng: hasCoordinates ? addJitter(lng) : null,
  };
}

function generateFirms(): BusinessRecord[] {
  const random = createSeededRandom(SEED);
  const firmsByName = new Map(MEMBER_FIRMS.map((firm) => [firm.name, firm]));
  while (firmsByName.size < FIRM_COUNT) {
    const firm = generateFirm(random, firmsByName.size);
    if (!firmsByName.has(firm.name)) firmsByName.set(firm.name, firm);
  }
  return [...firmsByName.values()];
}

export const SAMPLE_BUSINESSES: BusinessRecord[] = generateFirms();
