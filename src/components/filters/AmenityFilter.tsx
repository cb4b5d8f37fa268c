import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AMENITIES, type Amenity } from '../../domain/site';
import { useAppSelector } from '../../hooks/useStore';
import { selectFilterCounts } from '../../store/browseSelectors';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { AMENITY_ICONS } from '../sites/amenityIcons';
import type { FilterControlProps } from './filterControl';
import { SwitchRow } from './SwitchRow';

const FILTER_LABELS: Record<Amenity, string> = {
  water: 'Water',
  toilets: 'Toilets',
  bigRig: 'Big-rig friendly',
  tent: 'Tent OK',
  pets: 'Pets OK',
  fire: 'Fire allowed',
  cellSignal: 'Cell signal',
};

export function AmenityFilter({ draft, onChange }: FilterControlProps) {
  const siteCounts = useAppSelector((state) => selectFilterCounts(state, draft).byAmenity);
  return (
    <Card style={styles.card}>
      {AMENITIES.map((amenity, index) => (
        <Fragment key={amenity}>
          {index > 0 && <Divider />}
          <SwitchRow
            icon={AMENITY_ICONS[amenity]}
            label={FILTER_LABELS[amenity]}
            siteCount={siteCounts[amenity]}
            isOn={draft[amenity]}
            onToggle={() => onChange({ [amenity]: !draft[amenity] })}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
