import type {
  Conversation,
  Message,
  Notice,
  Profile,
} from '@flatshare/contract';

const MOMENT = '2027-01-04T10:00:00.000Z';

export function buildId(serial: number): string {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: buildId(9001),
    email: 'sam@example.com',
    displayName: 'Sam',
    photoUrl: null,
    about: '',
    ageBand: '25-34',
    occupation: 'professional',
    smoker: false,
    role: 'both',
    plan: 'free',
    premiumUntil: null,
    isOnboarded: true,
    notifications: { messages: true, staleAds: true, savedSearches: true },
    createdAt: MOMENT,
    ...overrides,
  };
}

export function buildConversation(
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    id: buildId(9100),
    ad: {
      id: buildId(9200),
      title: 'Bright double room',
      status: 'live',
      thumbnailUrl: null,
    },
    otherPerson: buildProfile({ id: buildId(9002), displayName: 'Priya' }),
    lastMessage: null,
    lastMessageAt: MOMENT,
    unreadCount: 0,
    blockedBy: null,
    ...overrides,
  };
}

export function buildMessage({
  position = 1,
  ...overrides
}: Partial<Message> = {}): Message {
  return {
    id: buildId(position),
    conversationId: buildId(9100),
    position,
    clientId: null,
    senderId: buildId(9002),
    body: `Message ${position}`,
    sentAt: MOMENT,
    readAt: null,
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: buildId(9300),
    kind: 'ad_paused',
    subjectId: buildId(9200),
    subjectLabel: 'Bright double room',
    count: 1,
    createdAt: MOMENT,
    ...overrides,
  };
}
