import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { spacing } from '../../styles/metrics';
import { Text } from '../common/Text';
import { FavoriteRow } from './FavoriteRow';

/** Keeping the position would push a restored or new first row out of view. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

const getKey = (id: string) => id;

interface FavoriteListProps {
  placeIds: readonly string[];
  onPlacePress(id: string): void;
}

function DistanceOriginNote() {
  const chosenArea = useAppSelector((state) => state.browse.chosenArea);
  if (chosenArea === null) return null;
  return (
    <Text variant="secondary" color="textSecondary" style={styles.originNote}>
      {`Distances from ${chosenArea.label}`}
    </Text>
  );
}

function SwipeHint() {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.hint}>
      Swipe left on a favorite to remove it.
    </Text>
  );
}

export function FavoriteList({ placeIds, onPlacePress }: FavoriteListProps) {
  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);

  const renderRow = useCallback(
    ({ item }: { item: string }) => <FavoriteRow id={item} onPress={onPlacePress} />,
    [onPlacePress],
  );

  return (
    <FlashList
      ref={listRef}
      data={placeIds}
      keyExtractor={getKey}
      renderItem={renderRow}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ListHeaderComponent={DistanceOriginNote}
      ListFooterComponent={SwipeHint}
    />
  );
}

const styles = StyleSheet.create({
  originNote: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  // The bottom padding lets the last row scroll clear of the Undo toast.
  hint: { paddingTop: spacing.sm, paddingBottom: 64, paddingHorizontal: spacing.lg, textAlign: 'center' },
});
