export interface EventRow {
  id: string;
  title: string;
  startsAt: Date;
  endsAt: Date;
  venue: string;
  description: string;
  registrationUrl: string | null;
}

export interface NewsRow {
  id: string;
  title: string;
  publishedAt: Date;
  /** The HTML as staff sent it, for exports. Open routes serve `sanitisedBody`. */
  body: string;
  sanitisedBody: string;
  url: string;
}

export interface ContentTables {
  events: EventRow;
  news: NewsRow;
}
