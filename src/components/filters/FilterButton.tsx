import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';

import { countActiveFilters } from '../../domain/filterSettings';
import { useAppSelector } from '../../hooks/useStore';
import { selectOrigin } from '../../store/browseSelectors';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FilterSheet } from './FilterSheet';

export function FilterButton({ variant }: { variant: 'surface' | 'floating' }) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = useAppSelector((state) =>
    countActiveFilters(state.settings.filters, selectOrigin(state) !== null),
  );
  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={activeCount === 0 ? 'Filters' : `Filters, ${activeCount} active`}
        variant={variant}
        onPress={() => setIsSheetOpen(true)}
      />
      {activeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="onPrimary" isCapped>
            {activeCount}
          </Text>
        </View>
      )}
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
