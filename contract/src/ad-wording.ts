const REFUSED_WORDING: { pattern: RegExp; reason: string }[] = [
  {
    pattern:
      /\bno[\s-]+(dss|d\.s\.s|(housing\s+)?benefits?(?!\s+(to|of|in|from)\b)|universal\s+credit)\b|\b(dss|housing\s+benefit|universal\s+credit)\s+(is\s+)?not\s+(accepted|considered|welcome)\b/i,
    reason:
      'An ad cannot turn away people on benefits, as “No DSS” does: it is unlawful discrimination.',
  },
  {
    pattern:
      /\b(offers\s+(over|above|in\s+excess\s+of)(?=\s*(£|\d|the\s+(asking|advertised)|asking|[.,!]|$))|highest\s+bidder)/i,
    reason:
      'An ad must state one rent. Inviting higher bids, as “offers over” does, is not allowed.',
  },
];

export function findRefusedWording(text: string): string | undefined {
  return REFUSED_WORDING.find(({ pattern }) => pattern.test(text))?.reason;
}

const WARNED_WORDING = {
  children: /\bno\s+(children|kids)\b/i,
  postcode: /\b[A-Z]{1,2}\d[A-Z\d]?\s*\d[ABD-HJLNP-UW-Z]{2}\b/i,
  street_address:
    /\b\d{1,4}[a-z]?,?\s+(?!(min|mins|minutes?|miles?|bed|bedrooms?|cars?)\b)((?!(the|a|to|from|on|off|of|in|and|with)\b)[a-z'’]+\s+){1,3}(road|rd|street|st|avenue|ave|lane|drive|close|terrace|grove|crescent|gardens|mews|place)\b/i,
};
export type WordingWarning = keyof typeof WARNED_WORDING;

/** Wording that may be published, but that the advertiser should think about. */
export function findWordingWarnings(text: string): WordingWarning[] {
  return (Object.keys(WARNED_WORDING) as WordingWarning[]).filter((warning) =>
    WARNED_WORDING[warning].test(text),
  );
}
