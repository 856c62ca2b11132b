import type { PublicProfile } from '@flatshare/contract';
import type { ProfileRow } from '../db/schema/accounts.ts';
import { thumbnailUrl } from '../photos/image-urls.ts';

export function toPublicProfile(row: ProfileRow): PublicProfile {
  return {
    id: row.id,
    displayName: row.displayName,
    photoUrl: row.photoKey === null ? null : thumbnailUrl(row.photoKey),
    about: row.about,
    ageBand: row.ageBand,
    occupation: row.occupation,
    smoker: row.smoker,
    createdAt: row.createdAt.toISOString(),
  };
}
