import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AMENITY_LABELS } from '../../domain/labels';
import { AMENITIES, type Amenity, type AmenityFlags, type LteCarrier } from '../../domain/site';
import { formatSignalNote } from '../../domain/siteFacts';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { IconBadge } from '../common/IconBadge';
import { SectionCard } from '../common/SectionCard';
import { Text } from '../common/Text';
import { AMENITY_ICONS } from '../sites/amenityIcons';
import { Footnote } from './Footnote';

const AMENITY_WORDING: Record<Amenity, { absent: string; unreported: string }> = {
  water: { absent: 'No water', unreported: 'water' },
  toilets: { absent: 'No toilets', unreported: 'toilets' },
  bigRig: { absent: 'No big rigs', unreported: 'big-rig access' },
  tent: { absent: 'No tents', unreported: 'tents' },
  pets: { absent: 'No pets', unreported: 'pets' },
  fire: { absent: 'No fires', unreported: 'fires' },
  cellSignal: { absent: 'No signal', unreported: 'cell signal' },
};

function AmenityItem({ amenity, isPresent }: { amenity: Amenity; isPresent: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.badge}>
        <IconBadge icon={AMENITY_ICONS[amenity]} tone={isPresent ? 'primary' : 'muted'} />
        {!isPresent && <View style={styles.slash} />}
      </View>
      <Text color={isPresent ? 'text' : 'textSecondary'} style={styles.label}>
        {isPresent ? AMENITY_LABELS[amenity] : AMENITY_WORDING[amenity].absent}
      </Text>
    </View>
  );
}

interface AmenitiesSectionProps {
  flags: AmenityFlags;
  lteCarriers: readonly LteCarrier[] | null;
}

export function AmenitiesSection({ flags, lteCarriers }: AmenitiesSectionProps) {
  const styles = useStyles();
  const listAmenities = (value: boolean | null) => AMENITIES.filter((amenity) => flags[amenity] === value);
  const reportedAmenities = [...listAmenities(true), ...listAmenities(false)];
  const unreportedNames = listAmenities(null).map((amenity) => AMENITY_WORDING[amenity].unreported);

  return (
    <SectionCard title="Amenities">
      {reportedAmenities.length > 0 && (
        <View style={styles.grid}>
          {reportedAmenities.map((amenity) => (
            <AmenityItem key={amenity} amenity={amenity} isPresent={flags[amenity] === true} />
          ))}
        </View>
      )}
      <View style={styles.footnotes}>
        {flags.fire && (
          <Footnote icon={TriangleAlert} color="warning" text="Check current fire restrictions" />
        )}
        {flags.cellSignal !== null && <Footnote icon={RadioTower} text={formatSignalNote(lteCarriers)} />}
        {unreportedNames.length > 0 && (
          <Footnote icon={CircleQuestionMark} text={`Not reported: ${unreportedNames.join(', ')}`} />
        )}
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  item: { minWidth: '50%', maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: { alignItems: 'center', justifyContent: 'center' },
  slash: {
    position: 'absolute',
    width: 26,
    height: 1.5,
    backgroundColor: colors.textSecondary,
    transform: [{ rotate: '45deg' }],
  },
  label: { flexShrink: 1, paddingRight: spacing.xs },
  footnotes: { gap: 6 },
}));
