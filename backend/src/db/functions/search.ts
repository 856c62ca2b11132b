import { and, eq, gt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { getDb, inTransaction, onlyRow, prepareOnce } from '../index.ts';
import { jsonRow } from '../json-row.ts';
import {
  adMarkTable,
  type AdRow,
  adTable,
  keywordDocument,
} from '../schema/ads.ts';
import { adChangeTable, changeCounterTable } from '../schema/search.ts';
import { unplanned } from '../unplanned.ts';

function millisecondsOrZero(time: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(round(date_part('epoch', ${time}) * 1000)::bigint, 0)`;
}

const IS_LIVE = sql`${adTable.status} = 'live'`;

/** Staff SQL could make an ad live that has no place, rent or date to be found by. */
const IS_SEARCHABLE = sql`${IS_LIVE} and num_nulls(${adTable.lat}, ${adTable.lng}, ${adTable.rentPcm}, ${adTable.availableFrom}, ${adTable.publishedAt}) = 0`;

const STORED_COLUMNS = [
  'id',
  'lat',
  'lng',
  'rentPcm',
  'availableFrom',
  'type',
  'billsIncluded',
  'minStayMonths',
  'maxStayMonths',
  'partWeek',
  'roomSize',
  'bedrooms',
  'propertyType',
  'furnishing',
  'amenities',
  'advertiserType',
  'stationMiles',
  'currentFlatmates',
  'flatmateAgeMin',
  'flatmateAgeMax',
  'flatmateOccupations',
  'genderMix',
  'pets',
  'smokingOk',
  'couplesWelcome',
  'petsWelcome',
  'smokersWelcome',
  'studentsWelcome',
] as const;
type StoredColumn = (typeof STORED_COLUMNS)[number];

/** What search knows of a live ad. Times are in milliseconds, and 0 for none. */
export type SearchableAd = Pick<AdRow, StoredColumn> & {
  lat: number;
  lng: number;
  rentPcm: number;
  availableFrom: string;
  publishedAt: number;
  earlyAccessUntil: number;
  boostedUntil: number;
};

const SEARCHABLE_AD = jsonRow<SearchableAd>({
  ...(Object.fromEntries(
    STORED_COLUMNS.map((name) => [name, adTable[name]]),
  ) as Pick<typeof adTable, StoredColumn>),
  publishedAt: millisecondsOrZero(adTable.publishedAt),
  earlyAccessUntil: millisecondsOrZero(adTable.earlyAccessUntil),
  boostedUntil: millisecondsOrZero(adTable.boostedUntil),
});

function isAmong(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** What a search must learn from the database before it answers. */
export type SearchState = {
  changeNumber: number;
  /** The viewer's hidden and own ads, joined by commas. */
  unwantedIds: string;
};

/** For a query that has the viewer's profile in it. */
export const SEARCH_STATE_COLUMNS = {
  changeNumber: sql<number>`(select value::float8 from ${changeCounterTable})`,
  unwantedIds: sql<string>`(
    select coalesce(string_agg(id::text, ','), '') from (
      select ad_id as id from ${adMarkTable} where user_id = profile.id and mark = 'hidden'
      union all select id from ${adTable} where owner_id = profile.id and status = 'live'
    ) as unwanted)`,
};

export async function dbGetChangeNumber(): Promise<number> {
  return onlyRow(await getDb().select().from(changeCounterTable)).value;
}

export type ChangePosition = { changeNumber: number; adId: string };

/** `ad` is null where the ad is no longer live, or never was. */
export type AdChange = ChangePosition & { ad: SearchableAd | null };

export const CHANGES_AT_A_TIME = 500;

const changesQuery = prepareOnce((db) =>
  db
    .select({
      changeNumber: adChangeTable.changeNumber,
      adId: adChangeTable.adId,
      // As a join, a plan made for a young database would read every ad.
      ad: sql<SearchableAd | null>`(select ${SEARCHABLE_AD} from ad where ad.id = ad_change.ad_id and ${IS_SEARCHABLE})`,
    })
    .from(adChangeTable)
    .where(
      sql`(${adChangeTable.changeNumber}, ${adChangeTable.adId}) > (${unplanned('changeNumber', 'bigint')}, ${unplanned('adId', 'uuid')})`,
    )
    .orderBy(adChangeTable.changeNumber, adChangeTable.adId)
    // drizzle would send a number as a parameter, and PostgreSQL would then plan for every row.
    .limit(sql.raw(String(CHANGES_AT_A_TIME)) as never)
    .prepare('search_changes'),
);

export function dbGetAdChangesAfter(
  after: ChangePosition,
): Promise<AdChange[]> {
  return changesQuery().execute(after);
}

/** Each with the users who must not be alerted to it: its owner, and any who have hidden it. */
export function dbGetAdsToAnnounce(
  ids: string[],
): Promise<{ ad: SearchableAd; exceptUserIds: string[] }[]> {
  return getDb()
    .select({
      ad: SEARCHABLE_AD,
      exceptUserIds: sql<
        string[]
      >`(array(select user_id from ${adMarkTable} where ad_id = ad.id and mark = 'hidden') || ad.owner_id)::text[]`,
    })
    .from(adTable)
    .where(and(isAmong(adTable.id, ids), IS_SEARCHABLE));
}

function holdsKeywords(keywords: string): SQL<boolean> {
  return sql<boolean>`${IS_LIVE} and ${keywordDocument(adTable)} @@ plainto_tsquery('english', ${keywords})`;
}

export function dbFindKeywordMatches(keywords: string): Promise<string[]> {
  return inTransaction(async () => {
    // In the default 4 MB, a common word's matches among a million ads do not fit, and PostgreSQL then parses the text of nearly every ad.
    await getDb().execute(sql`set local work_mem = '64MB'`);
    const { ids } = onlyRow(
      await getDb()
        .select({
          ids: sql<string | null>`string_agg(${adTable.id}::text, ',')`,
        })
        .from(adTable)
        .where(holdsKeywords(keywords)),
    );
    return ids?.split(',') ?? [];
  });
}

export function dbRecheckKeywords({
  keywords,
  changedAfter,
}: {
  keywords: string;
  changedAfter: number;
}): Promise<{ id: string; isMatch: boolean | null }[]> {
  return getDb()
    .select({ id: adChangeTable.adId, isMatch: holdsKeywords(keywords) })
    .from(adChangeTable)
    .leftJoin(adTable, eq(adTable.id, adChangeTable.adId))
    .where(gt(adChangeTable.changeNumber, changedAfter));
}

/** For each of many keyword searches, which of a few ads match it. */
export async function dbMatchKeywordsAmong({
  searches,
  ids,
}: {
  searches: string[];
  ids: string[];
}): Promise<Map<string, string[]>> {
  const rows = await getDb()
    .select({
      keywords: sql<string>`keywords`,
      ids: sql<string[]>`array_agg(id::text)`,
    })
    .from(
      sql`(select keywords, plainto_tsquery('english', keywords) as query from unnest(${sql.param(searches)}::text[]) as keywords offset 0) as searches,
        (select id, ${keywordDocument(adTable)} as document from ${adTable} where ${isAmong(adTable.id, ids)} offset 0) as ads`,
    )
    .where(sql`document @@ query`)
    .groupBy(sql`keywords`);
  return new Map(rows.map((row) => [row.keywords, row.ids]));
}
