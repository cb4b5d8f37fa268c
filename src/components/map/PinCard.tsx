import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';

import { formatCoordinate, formatSiteLocation } from '../../domain/labels';
import type { Units } from '../../domain/preferences';
import { isFavorite, type SavedPlace } from '../../domain/savedPlace';
import type { SiteSummary } from '../../domain/site';
import { getStateName } from '../../domain/states';
import { formatFeet } from '../../domain/units';
import { useFormattedDistance } from '../../hooks/useFormattedDistance';
import { useAppDispatch } from '../../hooks/useStore';
import { useUnits } from '../../hooks/useUnits';
import { openDirections } from '../../store/handOffs';
import { spacing } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { AmenityIconRow } from '../sites/AmenityIconRow';
import { AccessTag, LandTag } from '../sites/SiteTags';
import { StateThumbnail } from '../sites/StateThumbnail';
import { MapCardButtons, MapCardHeader } from './MapCardParts';

function describePlace(place: SiteSummary | SavedPlace, units: Units) {
  if ('landType' in place) {
    const location = formatSiteLocation(place);
    return {
      thumbnail: <StateThumbnail site={place} tone={place.landType} />,
      subtitle:
        place.elevationFt === null ? location : `${location} · ${formatFeet(place.elevationFt, units)}`,
      facts: (
        <>
          <LandTag landType={place.landType} />
          <AccessTag accessMode={place.accessMode} />
          <AmenityIconRow site={place} />
        </>
      ),
    };
  }
  if (isFavorite(place)) {
    return {
      thumbnail: <StateThumbnail site={place} tone="muted" />,
      subtitle: `${getStateName(place.state)} · no longer in database`,
      facts: <Tag label="Removed site" tone="warning" />,
    };
  }
  return {
    thumbnail: <IconBadge icon={MapPin} size={48} />,
    subtitle: formatCoordinate(place),
    facts: <Tag label="Your spot · not a verified free site" tone="muted" />,
  };
}

interface PinCardProps {
  id: string;
  place: SiteSummary | SavedPlace;
  onOpenDetails(): void;
}

export function PinCard({ id, place, onOpenDetails }: PinCardProps) {
  const dispatch = useAppDispatch();
  const distance = useFormattedDistance(place);
  const { thumbnail, subtitle, facts } = describePlace(place, useUnits());
  return (
    <>
      <MapCardHeader
        leading={thumbnail}
        title={place.name}
        subtitle={subtitle}
        trailing={<FavoriteButton id={id} />}
      />
      <View style={styles.factRow}>
        {facts}
        {distance !== null && (
          <View style={styles.distance}>
            <Icon icon={Navigation} color="primary" size={14} />
            <Text variant="bodyStrong" isCapped>
              {distance}
            </Text>
          </View>
        )}
      </View>
      <MapCardButtons
        secondary={{ label: 'Directions', icon: Navigation, onPress: () => dispatch(openDirections(place)) }}
        primary={{ label: 'Details', onPress: onOpenDetails }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  factRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
