import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../domain/units';
import { useAppSelector } from '../../hooks/useStore';
import { selectSiteCountInView } from '../../store/browseSelectors';
import { spacing } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { MapTypePicker } from '../settings/MapTypePicker';
import { OsmAttribution } from './OsmAttribution';

/** The strip under the controls that holds the provider's logo and the attribution. */
const ATTRIBUTION_HEIGHT = 32;

/** The window height that the tab bar, the search controls and the buttons need beside an open card. */
const MIN_FREE_HEIGHT = 400;

interface MapControlsProps {
  /** The height of the open card, or 0. */
  bottomInset: number;
  onLocate(): void;
  onListSitesInView(): void;
}

export function MapControls({ bottomInset, onLocate, onListSitesInView }: MapControlsProps) {
  const siteCount = useAppSelector(selectSiteCountInView);
  const isDenied = useAppSelector((state) => state.location.permission === 'denied');
  const isOsm = useAppSelector((state) => state.settings.preferences.mapType === 'osm');
  const [isMapTypeSheetOpen, setIsMapTypeSheetOpen] = useState(false);
  const hasRoomForButtons = useWindowDimensions().height - bottomInset >= MIN_FREE_HEIGHT;

  return (
    <View style={[styles.controls, { bottom: bottomInset }]}>
      {hasRoomForButtons && (
        <View style={styles.buttons}>
          <IconButton
            icon={Layers}
            label="Map type"
            variant="floating"
            onPress={() => setIsMapTypeSheetOpen(true)}
          />
          <IconButton
            icon={isDenied ? LocateOff : LocateFixed}
            label="Locate me"
            variant="floating"
            color={isDenied ? 'textSecondary' : 'primary'}
            onPress={onLocate}
          />
        </View>
      )}
      {bottomInset === 0 && (
        <Chip
          label={`${formatCount(siteCount, 'site')} in view`}
          icon={List}
          isFloating
          onPress={onListSitesInView}
        />
      )}
      {isOsm && <OsmAttribution />}
      <Sheet
        title="Map type"
        isBackdropClear
        isOpen={isMapTypeSheetOpen}
        onClose={() => setIsMapTypeSheetOpen(false)}
      >
        <MapTypePicker />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
    // Without a stacking context, the attribution's negative zIndex places it under the native map.
    isolation: 'isolate',
  },
  buttons: { gap: spacing.sm },
});
