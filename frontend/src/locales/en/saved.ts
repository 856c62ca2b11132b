export const saved = {
  title: 'Saved',
  tabs: 'Saved or hidden ads',
  tab: { saved: 'Saved', hidden: 'Hidden' },
  empty: {
    saved: {
      title: 'No saved ads yet',
      hint: 'Tap the heart on an ad or on the map to keep it here.',
    },
    hidden: {
      title: 'No hidden ads',
      hint: 'Ads that you hide leave your list and map, and wait here.',
    },
  },
  gone: 'This ad is no longer available.',
  remove: 'Remove',
};
