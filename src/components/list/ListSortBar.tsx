import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListSort } from '../../domain/preferences';
import { formatCount } from '../../domain/units';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectListSort, selectOrigin } from '../../store/browseSelectors';
import { requestLocation } from '../../store/locationSlice';
import { preferencesChanged } from '../../store/settingsSlice';
import { spacing } from '../../styles/metrics';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { LocationNotice } from '../search/LocationNotice';

const SORT_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'name', label: 'Name' },
] as const;

export function ListSortBar({ siteCount }: { siteCount: number }) {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(selectListSort);
  const hasOrigin = useAppSelector((state) => selectOrigin(state) !== null);
  const isPositionNeeded = useAppSelector(
    (state) => state.settings.preferences.listSort === 'distance' && state.browse.chosenArea === null,
  );
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);

  function changeSort(listSort: ListSort) {
    dispatch(preferencesChanged({ listSort }));
    if (listSort === 'distance' && !hasOrigin) {
      setIsNoticeDismissed(false);
      void dispatch(requestLocation());
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <Text
          variant="secondary"
          color="textSecondary"
          accessibilityLiveRegion="polite"
          isCapped
          style={styles.count}
        >
          {formatCount(siteCount, 'free site')}
        </Text>
        <SegmentedControl label="Sort by" options={SORT_OPTIONS} value={sort} onChange={changeSort} />
      </View>
      {isPositionNeeded && !isNoticeDismissed && (
        <LocationNotice onDismiss={() => setIsNoticeDismissed(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginHorizontal: spacing.lg },
  count: { flex: 1 },
});
