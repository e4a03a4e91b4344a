/** Largest first. */
export const TOWNS = [
  { town: 'Riverton', postcode: '4100', district: 'Riverton City', lat: 48.3, lng: 14.3 },
  { town: 'Riverton', postcode: '4102', district: 'Riverton City', lat: 48.315, lng: 14.285 },
  { town: 'Millbrook', postcode: '4210', district: 'North Hills', lat: 48.39, lng: 14.36 },
  { town: 'Ashford Cross', postcode: '4310', district: 'East Vale', lat: 48.27, lng: 14.48 },
  { town: 'St. Aldric', postcode: '4410', district: 'Lakeside', lat: 48.19, lng: 14.17 },
  { town: 'Ferrygate', postcode: '4120', district: 'Riverton City', lat: 48.28, lng: 14.35 },
  { town: 'Oakhaven', postcode: '4420', district: 'Lakeside', lat: 48.15, lng: 14.24 },
  { town: 'Highcombe', postcode: '4220', district: 'North Hills', lat: 48.45, lng: 14.27 },
  { town: 'Wexley upon Arle', postcode: '4320', district: 'East Vale', lat: 48.23, lng: 14.56 },
  { town: 'Kingsmere', postcode: '4430', district: 'Lakeside', lat: 48.12, lng: 14.11 },
  { town: 'Thornwick', postcode: '4230', district: 'North Hills', lat: 48.48, lng: 14.41 },
  { town: 'Elmstead', postcode: '4330', district: 'East Vale', lat: 48.32, lng: 14.6 },
  { town: 'Weirfield', postcode: '4130', district: 'Riverton City', lat: 48.31, lng: 14.22 },
];

/** Commonest first. `nameSuffixes` follow the owner's name in a firm's name. */
export const TRADES = [
  { trade: 'Restaurant', nameSuffixes: ['Kitchen', 'Bistro', 'Inn'], secondTrade: 'Caterer' },
  { trade: 'Joiner', nameSuffixes: ['Joinery', 'Woodwork'], secondTrade: 'Kitchen fitter' },
  { trade: 'Electrician', nameSuffixes: ['Electrical', 'Power'], secondTrade: 'Solar installer' },
  { trade: 'Hairdresser', nameSuffixes: ['Hair Studio', 'Salon'], secondTrade: 'Beautician' },
  { trade: 'Builder', nameSuffixes: ['Construction', 'Builders'], secondTrade: 'Roofer' },
  { trade: 'Plumber', nameSuffixes: ['Plumbing', 'Bathrooms'], secondTrade: 'Heating engineer' },
  { trade: 'IT services', nameSuffixes: ['Systems', 'Digital'], secondTrade: 'Web designer' },
  { trade: 'Car mechanic', nameSuffixes: ['Motors', 'Garage'], secondTrade: 'Tyre dealer' },
  { trade: 'Baker', nameSuffixes: ['Bakery', 'Bakehouse'], secondTrade: 'Café' },
  { trade: 'Accountant', nameSuffixes: ['Accounting', 'Partners'], secondTrade: 'Tax adviser' },
  { trade: 'Painter', nameSuffixes: ['Decorators', 'Painting'], secondTrade: 'Plasterer' },
  { trade: 'Florist', nameSuffixes: ['Flowers', 'Blooms'], secondTrade: 'Gardener' },
  { trade: 'Photographer', nameSuffixes: ['Photography', 'Portraits'], secondTrade: 'Printer' },
  { trade: 'Roofer', nameSuffixes: ['Roofing', 'Slate & Tile'], secondTrade: 'Scaffolder' },
  { trade: 'Haulier', nameSuffixes: ['Haulage', 'Freight'], secondTrade: 'Removals' },
  { trade: 'Optician', nameSuffixes: ['Opticians', 'Eyewear'], secondTrade: 'Hearing aids' },
];

export const SURNAMES = `Abbott Ainsley Archer Bellamy Birch Blackwood Bramley Calloway Chen Corbin
  Dalton Demir Eastwood Ellery Fairbank Farrow Garland Greaves Hadley Hartwell Holloway Ingram Iqbal
  Jarvis Kendrick Kovač Langley Lockhart Marlow Mercer Müller Nash Novak Oakley Okafor Öztürk Patel
  Pembroke Quinn Radley Rossi Rowntree Selby Sinclair Thackeray Tindall Underhill Vance Whitlock
  Winslow Yardley Zeller`.split(/\s+/);

export const STREETS = [
  'Bridge Street',
  'Canal Walk',
  'Chapel Lane',
  'Foundry Road',
  'High Street',
  'Market Square',
  'Meadow Way',
  'Orchard Close',
  'Station Road',
  'Tanners Row',
];

/** Commonest first. */
export const LEGAL_FORMS = ['Sole trader', 'Limited company', 'Partnership', 'Cooperative'];

// Ofcom reserves 496 0000 to 496 0999 in these areas for fiction.
export const AREA_CODES = ['113', '114', '115', '116', '117', '118'];
