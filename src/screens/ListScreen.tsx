import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { ScreenHeader } from '../components/common/ScreenHeader';
import { EmptySiteList } from '../components/list/EmptySiteList';
import { ListSearchBar } from '../components/list/ListSearchBar';
import { ListSortBar } from '../components/list/ListSortBar';
import { SiteList } from '../components/list/SiteList';
import { useAppSelector } from '../hooks/useStore';
import { selectListedSites } from '../store/browseSelectors';
import type { TabScreenProps } from './routes';

export function ListScreen({ navigation }: TabScreenProps<'List'>) {
  const sites = useAppSelector(selectListedSites);
  const openSite = useCallback(
    (id: string) => {
      Keyboard.dismiss();
      navigation.navigate('SiteDetail', { id });
    },
    [navigation],
  );

  return (
    <>
      <ScreenHeader title="Campsites" />
      <ListSearchBar />
      <ListSortBar siteCount={sites.length} />
      {sites.length === 0 ? <EmptySiteList /> : <SiteList sites={sites} onSitePress={openSite} />}
    </>
  );
}
