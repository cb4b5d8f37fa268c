import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '../../domain/dates';
import { formatCoordinate } from '../../domain/labels';
import type { Place } from '../../domain/placeLinks';
import type { SiteSource } from '../../domain/site';
import { useAppDispatch } from '../../hooks/useStore';
import { openInMaps } from '../../store/handOffs';
import { spacing } from '../../styles/metrics';
import { DividedList } from '../common/DividedList';
import { IconButton } from '../common/IconButton';
import { LinkRow } from '../common/LinkRow';
import { SectionCard } from '../common/SectionCard';
import { Text } from '../common/Text';

export function SourcesSection({ place, sources }: { place: Place; sources: SiteSource[] }) {
  const dispatch = useAppDispatch();
  return (
    <SectionCard title={sources.length > 0 ? 'Coordinates and sources' : 'Coordinates'}>
      <DividedList style={styles.list}>
        <View style={styles.coordinateRow}>
          <Text variant="bodyStrong" selectable style={styles.coordinate}>
            {formatCoordinate(place)}
          </Text>
          <IconButton
            icon={MapPin}
            label="Open in maps"
            color="primary"
            onPress={() => void dispatch(openInMaps(place))}
            style={styles.mapButton}
          />
        </View>
        {sources.map(({ publisher, capturedOn, url }, index) => (
          <LinkRow
            key={index}
            title={publisher}
            subtitle={`Captured ${formatCalendarDate(capturedOn)}`}
            url={url}
          />
        ))}
      </DividedList>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
  coordinateRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  coordinate: { flex: 1 },
  // Aligns the icon with the link icons below it.
  mapButton: { marginRight: -13 },
});
