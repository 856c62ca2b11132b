export const messages = {
  title: 'Messages',
  empty: {
    title: 'No messages yet',
    message:
      'Write to an advertiser from their ad, and the conversation appears here.',
    action: 'Find a place',
  },
  notFound: {
    title: 'We couldn’t find that conversation',
    action: 'Open Messages',
  },
  formerUser: 'Former user',
  adGone: 'This ad is no longer available',
  ownPreview: 'You: %{body}',
  unread: '%{count} unread',
  blocked: 'Blocked',
  thread: {
    newTitle: 'New message',
    field: 'Write a message',
    send: 'Send',
    sending: 'Sending…',
    failed: 'Not sent.',
    discard: 'Discard',
    discardTitle: 'Discard this message?',
    discardMessage: 'It has not been sent.',
    older: 'Show earlier messages',
    openAd: 'Opens the ad',
    openerTitle: 'Say hello',
    seekerOpener:
      'Say who you are, when you would move and when you could view. Never pay before you have seen the place.',
    advertiserOpener:
      'Say why your place might suit them. Your ad goes with the message.',
    sampleTitle: 'Nobody will reply',
    sampleMessage:
      'This is a sample ad, so no one is behind it. You can still send a message to see how it works.',
    block: 'Block',
    blockTitle: 'Block %{name}?',
    blockMessage:
      'Neither of you can write here, and they cannot contact you about your other ads.',
    youBlocked: 'You blocked this person.',
    unblock: 'Unblock',
    closed: 'This person has closed their account.',
  },
  push: {
    channel: 'Messages and updates',
    newMessage: 'New message',
    toast: '%{title}: %{body}',
    open: 'Open',
  },
  notice: {
    ad_expiring: {
      title: 'Still available?',
      body: '“%{subject}” will be paused within a week unless you confirm it.',
    },
    ad_paused: {
      title: 'Your ad is paused',
      body: '“%{subject}” had no update for 60 days. You can resume it.',
    },
    saved_search_match: {
      title: { one: '1 new ad', other: '%{count} new ads' },
      body: 'For your saved search “%{subject}”.',
    },
    searchGone: 'We could not open that saved search.',
  },
};
