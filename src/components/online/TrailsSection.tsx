import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TRAIL_SEARCH_RADIUS_M, type NearbyPlace } from '../../domain/nearbyPlace';
import type { OnlineSite } from '../../domain/onlineSite';
import { formatMeters } from '../../domain/onlineText';
import { useOnlineResource } from '../../hooks/useOnlineResource';
import { useAppDispatch } from '../../hooks/useStore';
import { useUnits } from '../../hooks/useUnits';
import { openInMaps } from '../../store/handOffs';
import { onlineApi } from '../../store/onlineApi';
import { sizes, spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { DividedList } from '../common/DividedList';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';
import { Text } from '../common/Text';
import { SectionState } from './SectionState';
import { Skeleton, SkeletonShape } from './Skeleton';
import { SkeletonRow } from './SkeletonRow';

const KINDS = {
  hiking: { label: 'Hiking', icon: Footprints },
  biking: { label: 'Biking', icon: Bike },
};

/** The skeleton has one row for each row of the collapsed list. */
const SKELETON_TITLE_WIDTHS = ['62%', '48%', '70%', '55%'] as const;
const COLLAPSED_ROW_COUNT = SKELETON_TITLE_WIDTHS.length;
const ROW_HEIGHT = 57;

export function TrailsSection({ site }: { site: OnlineSite }) {
  return (
    <SectionCard title="Hiking and biking" caption="© OpenStreetMap">
      <TrailsContent key={site.id} site={site} />
    </SectionCard>
  );
}

function TrailsContent({ site: { lat, lon } }: { site: OnlineSite }) {
  const units = useUnits();
  const trails = useOnlineResource(onlineApi.endpoints.trails, { site: { lat, lon } });
  return (
    <SectionState
      subject="trails"
      state={trails}
      skeleton={<TrailsSkeleton />}
      emptyNotice={{
        icon: Footprints,
        message: `No named trails within ${formatMeters(TRAIL_SEARCH_RADIUS_M, units)}`,
      }}
      content={trails.value?.length ? <TrailList places={trails.value} /> : null}
    />
  );
}

function TrailList({ places }: { places: NearbyPlace[] }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePlaces = isExpanded ? places : places.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      <DividedList>
        {visiblePlaces.map(({ placeId, name, kind, lat, lon, distanceM }) => {
          const { label, icon } = KINDS[kind];
          const distance = formatMeters(distanceM, units);
          return (
            <ListRow
              key={placeId}
              role="link"
              aria-label={`${name}, ${label}, ${distance} away. Open in maps`}
              title={name}
              subtitle={label}
              leading={<IconBadge icon={icon} />}
              trailing={
                <Text variant="label" isCapped>
                  {distance}
                </Text>
              }
              onPress={() => void dispatch(openInMaps({ name, lat, lon }))}
            />
          );
        })}
      </DividedList>
      {visiblePlaces.length < places.length && (
        <Button
          variant="tonal"
          isCompact
          label={`Show all ${places.length} trails`}
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </View>
  );
}

function TrailsSkeleton() {
  return (
    <Skeleton label="Loading trails">
      {SKELETON_TITLE_WIDTHS.map((titleWidth) => (
        <SkeletonRow key={titleWidth} height={ROW_HEIGHT} titleWidth={titleWidth} />
      ))}
      <SkeletonShape height={sizes.touchTarget} style={styles.button} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
