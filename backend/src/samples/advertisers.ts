import type { AdvertiserType } from '@flatshare/contract';

export type SampleAdvertiser = {
  id: string;
  displayName: string;
  about: string;
};

const ABOUT = 'This account holds sample ads. Nobody reads its messages.';

function toAdvertiser(number: number, displayName: string): SampleAdvertiser {
  return {
    id: `5a3b1e00-0000-4000-a000-00000000000${number}`,
    displayName,
    about: ABOUT,
  };
}

/** They have no e-mail address, so nobody can sign in as one. */
export const SAMPLE_ADVERTISERS: Record<AdvertiserType, SampleAdvertiser> = {
  live_in_owner: toAdvertiser(1, 'Sample owner'),
  flatmate: toAdvertiser(2, 'Sample flatmate'),
  live_out_landlord: toAdvertiser(3, 'Sample landlord'),
  agent: toAdvertiser(4, 'Sample agent'),
};
