import { View } from 'react-native';

import {
  COMFORTABLE_MAX_HIGH_F,
  COMFORTABLE_MIN_HIGH_F,
  getComfortableMonthMask,
  isComfortableMonth,
  MONTH_NAMES,
} from '../../domain/climate';
import type { Climate } from '../../domain/site';
import { convertFahrenheitToCelsius, formatDegrees, getTemperatureUnit } from '../../domain/units';
import { useUnits } from '../../hooks/useUnits';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Text } from '../common/Text';

/** The height from the year's highest high to its lowest low. */
const PLOT_HEIGHT = 96;
const BAR_WIDTH = 10;

/** One bar a month from its low to its high. `currentMonth` is 0 for January. */
export function TemperatureChart({ climate, currentMonth }: { climate: Climate; currentMonth: number }) {
  const styles = useStyles();
  const units = useUnits();
  const unit = getTemperatureUnit(units);
  const comfortableMonthMask = getComfortableMonthMask(climate);
  const maxF = Math.max(...climate.highsF);
  const minF = Math.min(...climate.lowsF);
  const pointsPerDegree = PLOT_HEIGHT / Math.max(1, maxF - minF);
  const formatFahrenheit = (temperatureF: number) =>
    formatDegrees(convertFahrenheitToCelsius(temperatureF), units);

  return (
    <>
      <View style={styles.chart}>
        {MONTH_NAMES.map((monthName, month) => {
          const highF = climate.highsF[month] ?? maxF;
          const lowF = climate.lowsF[month] ?? minF;
          const isComfortable = isComfortableMonth(comfortableMonthMask, month);
          const isCurrent = month === currentMonth;
          const label = `${monthName}: high ${formatFahrenheit(highF)} ${unit}, low ${formatFahrenheit(lowF)} ${unit}`;
          return (
            <View
              key={monthName}
              accessible
              role="img"
              aria-label={isComfortable ? `${label}, comfortable` : label}
              style={[styles.column, isCurrent && styles.currentColumn]}
            >
              <Text
                variant="captionStrong"
                isCapped
                style={[styles.value, { marginTop: (maxF - highF) * pointsPerDegree }]}
              >
                {formatFahrenheit(highF)}
              </Text>
              <View
                style={[
                  styles.bar,
                  !isComfortable && styles.paleBar,
                  { height: (highF - lowF) * pointsPerDegree },
                ]}
              />
              <Text variant="caption" color="textSecondary" isCapped style={styles.value}>
                {formatFahrenheit(lowF)}
              </Text>
              <Text
                variant={isCurrent ? 'captionStrong' : 'caption'}
                color={isCurrent ? 'primary' : 'textSecondary'}
                isCapped
                style={styles.month}
              >
                {monthName.charAt(0)}
              </Text>
            </View>
          );
        })}
      </View>
      {comfortableMonthMask !== 0 && (
        <View style={styles.legend}>
          <View style={[styles.bar, styles.swatch]} />
          <Text variant="caption" color="textSecondary" style={styles.legendText}>
            {`Comfortable: highs of ${formatFahrenheit(COMFORTABLE_MIN_HIGH_F)}–${formatFahrenheit(COMFORTABLE_MAX_HIGH_F)} ${unit}, lows above freezing`}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs, borderRadius: radii.tag },
  currentColumn: { backgroundColor: colors.primaryContainer },
  // Wider than the column, so that three digits never wrap.
  value: { width: 36, maxWidth: 36, fontSize: 11, textAlign: 'center' },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.primary },
  paleBar: { opacity: 0.35 },
  month: { marginTop: 'auto', paddingTop: spacing.xs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { height: BAR_WIDTH },
  legendText: { flex: 1 },
}));
