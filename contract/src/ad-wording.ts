function anyOf(...sources: string[]): RegExp {
  return new RegExp(sources.join('|'), 'i');
}

const BENEFIT = String.raw`(dss|d\.s\.s|housing benefits?|universal credit|benefits? (claimants|tenants))\b`;
const TURNED_AWAY =
  '(pets|dogs|smokers|smoking|students|couples|children|kids)';
const HARMLESS_SEQUEL = String.raw`\.? (to|of|in|from|problems?|restrictions?|discrimination|ban|checks?)\b`;
const WELCOME = String.raw`\.? (is |are )?(welcome|accepted|considered|ok|fine)\b`;

// A bare number counts only as a price: a flat "offers over 900 sq ft".
const PRICE = String.raw`£|\d[\d,.]*(?![\d,.]*\d) ?(pcm|pw|pounds|(per|a) (week|month)|[.,!]|$)`;
const INVITATION = String.raw`(only|invited|considered|welcome|(the )?(asking|advertised))\b|[.,!]|$`;

/** Narrow on purpose: a miss can be reported, but a false match blocks an honest ad. */
const REFUSED_WORDING: { pattern: RegExp; reason: string }[] = [
  {
    pattern: anyOf(
      String.raw`\bno[ -]+(${BENEFIT}|benefits\b)(?!${HARMLESS_SEQUEL})`,
      String.raw`\bno ${TURNED_AWAY}((, ?| ?/ ?)${TURNED_AWAY}){0,5}(,? or | ?/ ?)${BENEFIT}(?!${WELCOME})`,
      String.raw`\b${BENEFIT}\.? (is |are )?not (accepted|considered|welcome)\b`,
      String.raw`\b(do not|don['’]?t|cannot|can['’]?t) (accept|take|consider) ${BENEFIT}`,
    ),
    reason:
      'An ad cannot turn away people on benefits, as “No DSS” does: it is unlawful discrimination.',
  },
  {
    pattern: anyOf(
      String.raw`\boffers (over|above|in excess of)\b ?(${PRICE}|${INVITATION})`,
      String.raw`\b(oieo|highest bidder)\b`,
    ),
    reason:
      'An ad must state one rent. Inviting higher bids, as “offers over” does, is not allowed.',
  },
];

function toSingleSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function findRefusedWording(text: string): string | undefined {
  const words = toSingleSpaces(text);
  return REFUSED_WORDING.find(({ pattern }) => pattern.test(words))?.reason;
}

const HOUSE_NUMBER = String.raw`(^|[^\w£.,])\d{1,4}[a-z]?,? `;
const NOT_A_STREET_NAME = String.raw`(?!([Mm]ins?|[Mm]inutes?|[Mm]iles?|[Bb]ed|[Bb]edrooms?|[Rr]ooms?|cars?|off|on|the|a|to|from|of|in|and|with|near|for)\b)`;

const WARNED_WORDING = {
  children: [/\bno (children|kids)\b/i],
  postcode: [/\b[A-Z]{1,2}\d[A-Z\d]? ?\d[ABD-HJLNP-UW-Z]{2}\b/i],
  street_address: [
    anyOf(
      String.raw`${HOUSE_NUMBER}(${NOT_A_STREET_NAME}[a-z'’]+ ){1,3}(road|rd|street|st|avenue|ave|lane|crescent|mews)\b`,
    ),
    // These are everyday words too, so they count only with capitals.
    new RegExp(
      String.raw`${HOUSE_NUMBER}(${NOT_A_STREET_NAME}[A-Z][a-z'’]+ ){1,3}(Drive|Close|Terrace|Grove|Gardens|Place|Way|Court|Square)\b`,
    ),
  ],
};
export type WordingWarning = keyof typeof WARNED_WORDING;

/** Wording that may be published, but that the advertiser should think about. */
export function findWordingWarnings(text: string): WordingWarning[] {
  const words = toSingleSpaces(text);
  return (Object.keys(WARNED_WORDING) as WordingWarning[]).filter((warning) =>
    WARNED_WORDING[warning].some((pattern) => pattern.test(words)),
  );
}
