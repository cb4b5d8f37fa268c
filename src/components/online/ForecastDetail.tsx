import { View } from 'react-native';

import type { ForecastDay, ForecastPeriod } from '../../domain/forecast';
import { formatForecastWind } from '../../domain/onlineText';
import { parseSkyCondition } from '../../domain/skyCondition';
import { formatTemperature } from '../../domain/units';
import { useUnits } from '../../hooks/useUnits';
import { iconSizes, radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Text } from '../common/Text';
import { SkyIcon } from './SkyIcon';

export function ForecastDetail({ day: { name, nightName, day, night } }: { day: ForecastDay }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.detail}>
      {day && <PeriodDetail name={name} period={day} />}
      {night && <PeriodDetail name={nightName} period={night} />}
    </View>
  );
}

function PeriodDetail({ name, period }: { name: string; period: ForecastPeriod }) {
  const styles = useStyles();
  const units = useUnits();
  const { isDaytime, tempC, wind, precipitationPct, shortForecast, detailedForecast } = period;
  const figures = [
    wind && `Wind ${formatForecastWind(wind, units)}`,
    precipitationPct && `${precipitationPct}% chance of precipitation`,
  ].filter(Boolean);

  return (
    <View accessible style={styles.period}>
      <SkyIcon condition={parseSkyCondition(shortForecast)} isDaytime={isDaytime} size={iconSizes.md} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="label">{name}</Text>
          {tempC !== null && (
            <Text variant="label">{`${isDaytime ? 'High' : 'Low'} ${formatTemperature(tempC, units)}`}</Text>
          )}
        </View>
        <Text variant="secondary">{(units === 'mi' && detailedForecast) || shortForecast}</Text>
        {figures.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {figures.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  detail: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
  period: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
}));
