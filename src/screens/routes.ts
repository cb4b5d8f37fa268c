import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinate } from '../domain/geo';
import type { Photo } from '../domain/photo';

export type TabParamList = {
  /** The camera moves to `focus` each time it is passed. */
  Map: { focus: Coordinate } | undefined;
  List: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  /** `id` names a site, a favorite whose site is gone, or a custom waypoint. */
  SiteDetail: { id: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  Sources: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
