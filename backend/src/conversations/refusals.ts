import {
  BLOCKED_MESSAGE,
  EARLY_ACCESS_HOURS,
  MAX_NEW_CONVERSATIONS_PER_DAY,
} from '@flatshare/contract';
import { ApiError } from '../api-error.ts';

const REFUSALS = {
  own_ad: { status: 400, message: "You can't message your own ad." },
  own_room_wanted: {
    status: 400,
    message: "You can't answer your own room wanted.",
  },
  early_access: {
    status: 402,
    message: `For its first ${EARLY_ACCESS_HOURS} hours, only Premium members can message this ad.`,
  },
  blocked: { status: 403, message: BLOCKED_MESSAGE },
  ad_not_live: {
    status: 409,
    message: 'This ad is closed to new messages.',
  },
  client_id_reused: {
    status: 409,
    message: 'That client id belongs to a message in another conversation.',
  },
  conversation_limit: {
    status: 429,
    message: `You can start ${MAX_NEW_CONVERSATIONS_PER_DAY} conversations in 24 hours. Try again later.`,
  },
};

export function refusal(code: keyof typeof REFUSALS): ApiError {
  return new ApiError({ code, ...REFUSALS[code] });
}
