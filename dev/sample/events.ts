import type { EventRecord } from '@chamberline/contract/office/content';
import { getRelativeInstant } from './relative-time';

const EVENTS_URL = 'https://riverton-chamber.example/events';
const CHAMBER_HOUSE = 'Chamber House, 1 Market Square, Riverton';

export const SAMPLE_EVENTS: EventRecord[] = [
  {
    id: 'event-export-breakfast',
    title: 'Export breakfast: your first customs declaration',
    startsAt: getRelativeInstant(2, '08:00'),
    endsAt: getRelativeInstant(2, '10:00'),
    venue: CHAMBER_HOUSE,
    description:
      'Our international trade team follows one shipment from the quote to the border: commodity codes, proof of origin and the papers that your carrier will ask for.\n\nBring an invoice of your own and leave with a checklist for it. Free for members, breakfast included.',
    registrationUrl: `${EVENTS_URL}/export-breakfast`,
  },
  {
    id: 'event-start-up-evening',
    title: 'Start-up evening: from idea to trade licence',
    startsAt: getRelativeInstant(4, '18:00'),
    endsAt: getRelativeInstant(4, '20:30'),
    venue: 'The Old Granary, 14 Wharf Road, Riverton',
    description:
      'Which legal form suits you, which licence do you need, and what will social insurance cost in the first year? Three short talks, followed by ten-minute appointments with our advisers.',
    registrationUrl: `${EVENTS_URL}/start-up-evening`,
  },
  {
    id: 'event-e-invoicing',
    title: 'Webinar: e-invoicing for small firms',
    startsAt: getRelativeInstant(7, '12:30'),
    endsAt: getRelativeInstant(7, '13:30'),
    venue: 'Online',
    description:
      'What counts as an electronic invoice, how long to keep it, and what to ask your bookkeeping software for. The link follows by e-mail once you have registered.',
    registrationUrl: `${EVENTS_URL}/e-invoicing`,
  },
  {
    id: 'event-apprenticeship-fair',
    title: 'Riverton Apprenticeship Fair',
    startsAt: getRelativeInstant(11, '09:00'),
    endsAt: getRelativeInstant(12, '16:00'),
    venue: 'Exhibition Centre, Hall B, Riverton',
    description:
      'Eighty training firms show school leavers and their parents what a working day looks like, with benches to try out in joinery, baking and electrical work.\n\nEntry is free, and there is no need to register.',
    registrationUrl: null,
  },
  {
    id: 'event-employment-law',
    title: 'Employment law update for employers',
    startsAt: getRelativeInstant(16, '14:00'),
    endsAt: getRelativeInstant(16, '17:00'),
    venue: CHAMBER_HOUSE,
    description:
      'Working time records, holiday carried over, probation and notice periods: the questions that reached our legal desk most often this year, with model clauses to take home.',
    registrationUrl: `${EVENTS_URL}/employment-law`,
  },
  {
    id: 'event-energy-tour',
    title: 'Site visit: cutting energy costs in the workshop',
    startsAt: getRelativeInstant(21, '15:00'),
    endsAt: getRelativeInstant(21, '17:30'),
    venue: 'Alder & Finch Joinery, Riverton',
    description:
      'See heat recovery, roof panels and a sealed compressed-air system at work, and hear what each one cost. Limited to twenty guests. Please wear sturdy shoes.',
    registrationUrl: `${EVENTS_URL}/energy-tour`,
  },
  {
    id: 'event-cyber-security',
    title: 'Workshop: cyber security without an IT department',
    startsAt: getRelativeInstant(28, '09:00'),
    endsAt: getRelativeInstant(28, '12:30'),
    venue: 'Training Centre, Room 3, 22 College Lane, Riverton',
    description:
      'Set up backups and two-step sign-in, learn to spot a forged invoice, and write a one-page emergency plan. Bring the laptop that you use for the business.',
    registrationUrl: `${EVENTS_URL}/cyber-security`,
  },
  {
    id: 'event-succession-day',
    title: 'Succession day: handing over a family business',
    startsAt: getRelativeInstant(38, '10:00'),
    endsAt: getRelativeInstant(38, '16:00'),
    venue: CHAMBER_HOUSE,
    description:
      'Owners and successors meet a notary, a tax adviser and a bank in one day. Each confidential appointment lasts 45 minutes.',
    registrationUrl: `${EVENTS_URL}/succession-day`,
  },
  {
    id: 'event-business-awards',
    title: 'Riverton Business Awards',
    startsAt: getRelativeInstant(55, '18:30'),
    endsAt: getRelativeInstant(55, '23:00'),
    venue: 'Town Hall, Great Hall, Riverton',
    description:
      "The chamber honours the region's best newcomer, exporter and training firm. Dinner follows the ceremony. Each member firm receives two tickets.",
    registrationUrl: `${EVENTS_URL}/business-awards`,
  },
];
