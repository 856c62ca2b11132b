import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Saved: { tab?: 'saved' | 'hidden' } | undefined;
  Inbox: undefined;
  MyAds: undefined;
  Account: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** The query of a `/search?…` link. */
  Search: Record<string, string> | undefined;
  PlacePicker:
    { purpose?: 'new-search' | 'edit-search' | 'my-place' } | undefined;
  Filters: undefined;
  Ad: { adId: string };
  Gallery: { adId: string; index?: number };
  AdEditor: { adId?: string } | undefined;
  Thread:
    | { conversationId?: string; adId?: string; roomWantedId?: string }
    | undefined;
  /** The ad whose early contact led here. */
  Upgrade: { adId?: string } | undefined;
  Report: { adId: string };
  Feedback: undefined;
  RoomWanted: undefined;
  RoomsWanted: undefined;
  EditProfile: undefined;
  DataSources: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type, @typescript-eslint/consistent-type-definitions -- React Navigation types useNavigation() through this merge. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
