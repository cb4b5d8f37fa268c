import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SiteSummary } from '../../domain/site';
import { useAppSelector } from '../../hooks/useStore';
import { selectListSort } from '../../store/browseSelectors';
import { spacing } from '../../styles/metrics';
import { SiteRow } from '../sites/SiteRow';

/** A new order starts from the top instead of following the row that was visible. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

const getSiteId = (site: SiteSummary) => site.id;

interface SiteListProps {
  sites: readonly SiteSummary[];
  onSitePress(siteId: string): void;
}

export function SiteList({ sites, onSitePress }: SiteListProps) {
  const listRef = useRef<FlashListRef<SiteSummary>>(null);
  useScrollToTop(listRef);

  const sort = useAppSelector(selectListSort);
  const filters = useAppSelector((state) => state.settings.filters);
  const searchText = useAppSelector((state) => state.browse.searchText);
  const chosenArea = useAppSelector((state) => state.browse.chosenArea);
  const listBounds = useAppSelector((state) => state.browse.listBounds);

  // Only the user's own changes scroll the list; a moving position does not.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sort, filters, searchText, chosenArea, listBounds]);

  const renderRow = useCallback(
    ({ item }: { item: SiteSummary }) => (
      <View style={styles.row}>
        <SiteRow site={item} onPress={onSitePress} />
      </View>
    ),
    [onSitePress],
  );

  return (
    <FlashList
      ref={listRef}
      testID="site-list"
      data={sites}
      keyExtractor={getSiteId}
      renderItem={renderRow}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
