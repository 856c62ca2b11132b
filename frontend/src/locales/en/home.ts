export const home = {
  greeting: 'Hello, %{name}',
  headline: {
    seeker: 'Find your next home',
    advertiser: 'Find your next flatmate',
    both: 'Find a home or a flatmate',
  },
  search: 'Search an area',
  searchHint: 'Town, postcode or campus',
  empty: 'Start by searching an area.',
  cities: 'Major cities',
  browseMap: 'UK map',

  savedSearches: 'Saved searches',
  savedSearchesFailed: "We couldn't load your saved searches.",
  showAll: 'Show all %{count}',
  newAds: '%{total} new',
  notify: 'Notify me',
  delete: 'Delete saved search: %{place}',
  deleteTitle: 'Delete this saved search?',
  deleteMessage: "You'll stop hearing about new ads in %{place}.",

  recentSearches: 'Recent searches',
  recentlyViewed: 'Recently viewed',

  actions: {
    RoomWanted: { title: 'Room wanted', hint: 'Let advertisers find you' },
    RoomsWanted: { title: 'Rooms wanted', hint: 'See who is looking' },
  },
  post: 'Post an ad',
  feedback: 'Feedback',
};
