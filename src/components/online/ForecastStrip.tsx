import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import {
  getTemperatureRange,
  MAX_FORECAST_DAY_COUNT,
  type ForecastDay,
  type ForecastPeriod,
  type TemperatureRange,
} from '../../domain/forecast';
import { parseSkyCondition } from '../../domain/skyCondition';
import { formatDegrees } from '../../domain/units';
import { useUnits } from '../../hooks/useUnits';
import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ForecastDetail } from './ForecastDetail';
import { Skeleton, SkeletonShape } from './Skeleton';
import { SkyIcon } from './SkyIcon';
import { TemperatureBar } from './TemperatureBar';

const SKY_ICON_SIZE = 22;
const COLUMN_HEIGHT = 160;

export function ForecastStrip({ days }: { days: ForecastDay[] }) {
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const weekRange = getTemperatureRange(days);

  return (
    <View style={styles.forecast}>
      <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.columns}>
        {days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            weekRange={weekRange}
            isSelected={day === selectedDay}
            onPress={() => setSelectedDate(day === selectedDay ? null : day.date)}
          />
        ))}
      </ScrollView>
      {selectedDay && <ForecastDetail day={selectedDay} />}
    </View>
  );
}

interface DayColumnProps {
  day: ForecastDay;
  weekRange: TemperatureRange | null;
  isSelected: boolean;
  onPress(): void;
}

function DayColumn({ day, weekRange, isSelected, onPress }: DayColumnProps) {
  const styles = useStyles();
  const units = useUnits();
  const { name, shortName, firstPeriod, precipitationPct } = day;
  const formatPeriod = (period: ForecastPeriod | null) =>
    typeof period?.tempC === 'number' ? `${formatDegrees(period.tempC, units)}°` : null;
  const high = formatPeriod(day.day);
  const low = formatPeriod(day.night);
  const chance = precipitationPct ? `${precipitationPct}%` : null;
  const label = [
    name,
    firstPeriod.shortForecast,
    high && `high ${high}`,
    low && `low ${low}`,
    chance && `${chance} chance of precipitation`,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'primary' : 'textSecondary'}
      >
        {shortName}
      </Text>
      <SkyIcon
        condition={parseSkyCondition(firstPeriod.shortForecast)}
        isDaytime={firstPeriod.isDaytime}
        size={SKY_ICON_SIZE}
      />
      <Text variant="label">{high ?? '–'}</Text>
      <TemperatureBar range={getTemperatureRange([day])} scale={weekRange} />
      <Text variant="secondary" color="textSecondary">
        {low ?? '–'}
      </Text>
      <View style={styles.chance}>
        {chance && (
          <>
            <Icon icon={Droplet} color="primary" size={10} isFilled />
            <Text variant="captionStrong" color="primary">
              {chance}
            </Text>
          </>
        )}
      </View>
    </Touchable>
  );
}

export function ForecastSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton label="Loading forecast" style={styles.skeleton}>
      {Array.from({ length: MAX_FORECAST_DAY_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonColumn}>
          <SkeletonShape width={26} height={10} />
          <SkeletonShape width={SKY_ICON_SIZE} height={SKY_ICON_SIZE} />
          <SkeletonShape width={22} height={12} />
          <SkeletonShape width={6} height={32} />
          <SkeletonShape width={18} height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  forecast: { gap: spacing.sm },
  // The strip reaches the card's edges, so that a column cut off by a narrow screen suggests scrolling.
  scroller: { marginHorizontal: -spacing.lg },
  columns: { flexGrow: 1, paddingHorizontal: spacing.xs },
  column: {
    minWidth: sizes.touchTarget,
    minHeight: COLUMN_HEIGHT,
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.primaryContainer },
  chance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    minHeight: typography.captionStrong.lineHeight,
  },
  skeleton: { height: COLUMN_HEIGHT, flexDirection: 'row' },
  skeletonColumn: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
}));
