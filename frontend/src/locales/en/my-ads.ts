export const myAds = {
  title: 'My ads',
  post: 'Post an ad',
  emptyTitle: 'Have a room or a home to let?',
  emptyBody: 'An ad takes about three minutes, and saves as you go.',
  loadFailed: 'We couldn’t load your published ads.',
  retry: 'Try again',
  roomsWanted: 'Browse rooms wanted',
  roomsWantedHint: 'Find people looking in your area',
  untitled: 'Untitled draft',
  open: 'Open %{title}',
  more: 'More actions for %{title}',
  views: { one: 'view', other: 'views' },
  saves: { one: 'save', other: 'saves' },
  enquiries: { one: 'enquiry', other: 'enquiries' },
  boostedUntil: 'Boosted until %{date}',
  readyToPublish: 'Ready to publish',
  pausesSoon: {
    one: 'Pauses within a day unless you confirm it.',
    other: 'Pauses in %{count} days unless you confirm it.',
  },
  pausedNote: 'Hidden from search until you resume it.',
  removedNote: 'Our support team removed this ad.',
  actions: {
    continue: 'Continue',
    edit: 'Edit',
    pause: 'Pause',
    resume: 'Resume',
    markLet: 'Mark let',
    confirm: 'Still available',
    boost: 'Boost',
    addRoom: 'Add another room',
    relist: 'Relist',
    discardChanges: 'Discard changes',
    delete: 'Delete',
  },
  done: {
    pause: 'Paused. It is hidden from search.',
    resume: 'Your ad is live again.',
    markLet: 'Marked as let. Congratulations!',
    confirm: 'Confirmed as still available.',
    boost: 'Boosted to the top of the newest ads.',
    addRoom: 'We copied what the house shares. Now describe this room.',
    relist: 'Copied to a new draft. Check the date and the rent.',
    discardChanges: 'Changes discarded.',
    delete: 'Deleted.',
  },
  ask: {
    markLet: {
      title: 'Mark this ad as let?',
      message:
        'It leaves search for good. Your conversations stay open, and you can relist a copy later.',
    },
    boost: {
      title: 'Boost this ad?',
      message:
        'It goes to the top of the newest ads for %{days} days. You can boost one ad at a time.',
    },
    discardChanges: {
      title: 'Discard your changes?',
      message: 'The ad stays as seekers see it now.',
    },
    delete: {
      title: 'Delete this ad?',
      message:
        'The ad and its photos go for good. Any conversations stay readable.',
    },
  },
};
