import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Navigation from 'lucide-react-native/icons/navigation';
import WavesArrowDown from 'lucide-react-native/icons/waves-arrow-down';
import { StyleSheet } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import type { Site, SupplyPoint } from '../../domain/site';
import { formatOffset } from '../../domain/siteFacts';
import { useAppDispatch } from '../../hooks/useStore';
import { useUnits } from '../../hooks/useUnits';
import { openDirections } from '../../store/handOffs';
import { spacing } from '../../styles/metrics';
import { DividedList } from '../common/DividedList';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

interface SupplyRowProps {
  title: string;
  icon: LucideIcon;
  origin: Coordinate;
  point: SupplyPoint | null;
}

function SupplyRow({ title, icon, origin, point }: SupplyRowProps) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  if (point === null)
    return (
      <ListRow title={title} subtitle="None listed nearby" leading={<IconBadge icon={icon} tone="muted" />} />
    );

  const offset = formatOffset(origin, point, units);
  const subtitle = point.name === null ? offset : `${offset} · ${point.name}`;
  return (
    <ListRow
      role="link"
      aria-label={`Directions to ${title.toLowerCase()}, ${subtitle}`}
      title={title}
      subtitle={subtitle}
      leading={<IconBadge icon={icon} />}
      trailing={<Icon icon={Navigation} color="primary" size={18} />}
      onPress={() => void dispatch(openDirections({ ...point, name: point.name ?? title }))}
    />
  );
}

export function SuppliesSection({ site }: { site: Site }) {
  return (
    <SectionCard title="Nearest supplies" caption="© OpenStreetMap">
      <DividedList style={styles.list}>
        <SupplyRow title="Drinking water" icon={Droplet} origin={site} point={site.waterFill} />
        <SupplyRow title="Dump station" icon={WavesArrowDown} origin={site} point={site.dumpStation} />
      </DividedList>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
});
