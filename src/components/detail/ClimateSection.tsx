import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '../../domain/dates';
import type { Site } from '../../domain/site';
import { getLocalMonth, getMoonPhase, getSunTimes } from '../../domain/sunAndMoon';
import { getTemperatureUnit } from '../../domain/units';
import { useNow } from '../../hooks/useNow';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/metrics';
import { Divider } from '../common/Divider';
import { Reading } from '../common/Reading';
import { SectionCard } from '../common/SectionCard';
import { Text } from '../common/Text';
import { TemperatureChart } from './TemperatureChart';

function SunAndMoon({ site, now }: { site: Site; now: Date }) {
  const { sunrise, sunset, polarState } = getSunTimes(site, now);
  const moon = getMoonPhase(now);
  const formatEvent = (instant: Date | null) => (instant ? formatTime(instant, site.timeZone) : 'None today');
  return (
    <>
      <View style={styles.readings}>
        {polarState === null ? (
          <>
            <Reading icon={Sunrise} label="Sunrise" value={formatEvent(sunrise)} />
            <Reading icon={Sunset} label="Sunset" value={formatEvent(sunset)} />
          </>
        ) : (
          <Reading icon={Sun} label="Sun" value={polarState === 'day' ? 'Up all day' : 'Down all day'} />
        )}
        <Reading icon={Moon} label={moon.name} value={`${moon.illuminationPct}% lit`} />
      </View>
      <Text variant="caption" color="textSecondary">
        Today, in the site’s local time
      </Text>
    </>
  );
}

export function ClimateSection({ site }: { site: Site }) {
  const units = useUnits();
  const now = new Date(useNow());

  if (site.climate === null) {
    return (
      <SectionCard title="Sun and moon">
        <SunAndMoon site={site} now={now} />
      </SectionCard>
    );
  }
  return (
    <SectionCard title="Typical temperatures" caption={`${getTemperatureUnit(units)}, estimated`}>
      <TemperatureChart climate={site.climate} currentMonth={getLocalMonth(now, site.timeZone)} />
      <Divider />
      <SunAndMoon site={site} now={now} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
