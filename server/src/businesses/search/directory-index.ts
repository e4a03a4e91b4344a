import { PlaceMatcher } from '../matching/place-matcher';
import { TradeMatcher } from '../matching/trade-matcher';
import type { Place, Trade } from '../matching/vocabulary';
import { Dictionary } from './dictionary';
import { convertToPoint } from './distance';
import {
  type Entry,
  EntryTable,
  HAS_COORDINATES,
  HAS_EMAIL,
  HAS_WEBSITE,
  IS_FIRST_OF_FIRM,
  LEGAL_FORM_SHIFT,
} from './entry-table';
import { PostingLists } from './posting-lists';

/** No stored field contains a line break. */
export const FIELD_SEPARATOR = '\n';

export interface IndexedFirm {
  serialId: number;
  /** Joined by FIELD_SEPARATOR. */
  trades: string;
  /** Postcode, town and district, joined by FIELD_SEPARATOR. */
  place: string;
  legalForm: string;
  hasWebsite: boolean;
  hasEmail: boolean;
  lat: number | null;
  lng: number | null;
}

export interface ChangedFirm extends IndexedFirm {
  /** The listed firm before this one in name order. */
  predecessorId: number | null;
}

/** What search needs to know of every listed firm, at one revision. */
export class DirectoryIndex {
  revision = '';
  lastChangeId: string | null = null;

  readonly entries = new EntryTable();
  readonly tradePostings = new PostingLists('tradeId', 'placeId');
  readonly placePostings = new PostingLists('placeId', 'tradeId');
  readonly tradeMatcher = new TradeMatcher();
  readonly placeMatcher = new PlaceMatcher();

  readonly districts = new Dictionary((name) => name);
  readonly legalForms = new Dictionary((name) => name);
  readonly districtIdsByPlace: number[] = [];
  readonly trades = new Dictionary<Trade>((name, id) => {
    const trade = { id, name, firmCount: 0 };
    this.tradeMatcher.addTrade(trade);
    return trade;
  });
  readonly places = new Dictionary<Place>((fields, id) => {
    const [postcode = '', town = '', district = ''] = fields.split(FIELD_SEPARATOR);
    const place = { id, postcode, town, district, firmCount: 0 };
    this.districtIdsByPlace[id] = this.districts.getOrCreateId(district);
    this.placeMatcher.addPlace(place);
    return place;
  });

  /** `firms` continue the name order. Call `rebuildPostings` after the last batch. */
  appendFirms(firms: IndexedFirm[]): void {
    for (const firm of firms) {
      for (const entry of this.createEntries(firm)) this.entries.appendEntry(entry);
    }
  }

  /** `listedFirms` are those of `serialIds` that are listed now, in name order. */
  replaceFirms(serialIds: number[], listedFirms: ChangedFirm[]): void {
    const runsByPredecessor = new Map<number | null, Entry[]>();
    let run: Entry[] = [];
    listedFirms.forEach((firm, index) => {
      if (firm.predecessorId !== listedFirms[index - 1]?.serialId) {
        run = [];
        runsByPredecessor.set(firm.predecessorId, run);
      }
      run.push(...this.createEntries(firm));
    });
    this.entries.removeFirms(serialIds);
    this.entries.insertRuns(runsByPredecessor);
    this.rebuildPostings();
  }

  rebuildPostings(): void {
    const { entries, trades, tradePostings, places, placePostings } = this;
    tradePostings.rebuildLists(entries, trades.values.length);
    placePostings.rebuildLists(entries, places.values.length);
    for (const trade of trades.values) trade.firmCount = tradePostings.countPostings(trade.id);
    for (const place of places.values) place.firmCount = placePostings.countFirstEntries(place.id);
  }

  private createEntries(firm: IndexedFirm): Entry[] {
    const { serialId, lat, lng } = firm;
    const placeId = this.places.getOrCreateId(firm.place);
    const firmAttributes =
      (this.legalForms.getOrCreateId(firm.legalForm) << LEGAL_FORM_SHIFT) |
      (firm.hasWebsite ? HAS_WEBSITE : 0) |
      (firm.hasEmail ? HAS_EMAIL : 0) |
      (lat === null ? 0 : HAS_COORDINATES);
    const { x, y, z } = convertToPoint({ lat: lat ?? 0, lng: lng ?? 0 });
    return [...new Set(firm.trades.split(FIELD_SEPARATOR))].map((trade, index) => {
      const tradeId = this.trades.getOrCreateId(trade);
      const attributes = firmAttributes | (index === 0 ? IS_FIRST_OF_FIRM : 0);
      return { serialId, tradeId, placeId, attributes, x, y, z };
    });
  }
}
