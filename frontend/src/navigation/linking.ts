import type { LinkingOptions } from '@react-navigation/native';
import { forgetOpeningLink, getOpeningLink } from '../device/opening-link';
import { SERVER_URL } from '../device/server-address';
import type { StackParams } from '../route-params';
import { onSignOut } from '../stores/session';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['flatshare://', SERVER_URL],
  getInitialURL: getOpeningLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Saved: 'saved',
          Inbox: 'messages',
          MyAds: 'my-ads',
          Account: 'account',
        },
      },
      Search: 'search',
      PlacePicker: 'search/place',
      Filters: 'search/filters',
      Ad: 'ads/:adId',
      Gallery: { path: 'ads/:adId/photos', parse: { index: Number } },
      Report: 'ads/:adId/report',
      AdEditor: 'post/:adId?',
      Thread: 'thread/:conversationId?',
      Upgrade: 'upgrade',
      Feedback: 'feedback',
      RoomWanted: 'room-wanted',
      RoomsWanted: 'rooms-wanted',
      EditProfile: 'account/profile',
      DataSources: 'account/data-sources',
    },
  },
};

onSignOut(forgetOpeningLink);
