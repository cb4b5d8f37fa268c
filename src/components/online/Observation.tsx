import Cloud from 'lucide-react-native/icons/cloud';
import Droplets from 'lucide-react-native/icons/droplets';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { getPosition } from 'suncalc';

import type { OnlineSite } from '../../domain/onlineSite';
import { formatObservationSource } from '../../domain/onlineText';
import { SKY_CONDITIONS_BY_COVER } from '../../domain/skyCondition';
import { formatTemperature, formatWindSpeed } from '../../domain/units';
import { isObservationStale, type WeatherSnapshot } from '../../domain/weather';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import { Reading } from '../common/Reading';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Skeleton, SkeletonShape } from './Skeleton';
import { SkyIcon } from './SkyIcon';

const SKY_ICON_SIZE = 48;

/** The source usually takes two lines, so both are reserved. */
const SOURCE_HEIGHT = 2 * typography.caption.lineHeight;
const READING_HEIGHT = typography.caption.lineHeight + typography.bodyStrong.lineHeight;

interface ObservationProps {
  snapshot: WeatherSnapshot;
  site: OnlineSite;
  nowMs: number;
}

export function Observation({ snapshot, site, nowMs }: ObservationProps) {
  const units = useUnits();
  const { tempC, windKt, humidityPct, clouds, observedAt } = snapshot;
  const isDaytime = getPosition(new Date(observedAt), site.lat, site.lon).altitude > 0;

  return (
    <View style={styles.observation}>
      <View style={styles.headline}>
        <SkyIcon
          condition={clouds && SKY_CONDITIONS_BY_COVER[clouds]}
          isDaytime={isDaytime}
          size={SKY_ICON_SIZE}
        />
        {tempC === null ? (
          <Text color="textSecondary">Temperature not reported</Text>
        ) : (
          <Text variant="display" isCapped>
            {formatTemperature(tempC, units)}
          </Text>
        )}
        {isObservationStale(snapshot, nowMs) && <Tag tone="warning" label="stale" />}
      </View>
      <View style={styles.readings}>
        <Reading icon={Wind} label="Wind" value={windKt === null ? null : formatWindSpeed(windKt, units)} />
        <Reading icon={Droplets} label="Humidity" value={humidityPct === null ? null : `${humidityPct}%`} />
        <Reading icon={Cloud} label="Clouds" value={clouds} />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.source}>
        {formatObservationSource(snapshot, site, units, nowMs)}
      </Text>
    </View>
  );
}

export function ObservationSkeleton() {
  return (
    <Skeleton label="Loading current conditions" style={styles.observation}>
      <View style={styles.headline}>
        <SkeletonShape width={SKY_ICON_SIZE} height={SKY_ICON_SIZE} />
        <SkeletonShape width={110} height={32} />
      </View>
      <View style={styles.readings}>
        {['wind', 'humidity', 'clouds'].map((key) => (
          <View key={key} style={styles.readingSkeleton}>
            <SkeletonShape width={44} height={10} />
            <SkeletonShape width={64} height={12} />
          </View>
        ))}
      </View>
      <View style={[styles.source, styles.sourceSkeleton]}>
        <SkeletonShape width="90%" height={8} />
        <SkeletonShape width="35%" height={8} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  observation: { gap: spacing.md },
  headline: {
    minHeight: typography.display.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  readingSkeleton: { flexGrow: 1, height: READING_HEIGHT, justifyContent: 'space-around' },
  source: { minHeight: SOURCE_HEIGHT },
  sourceSkeleton: { justifyContent: 'space-around' },
});
