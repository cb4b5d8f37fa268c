import { View } from 'react-native';

import type { ImportStep } from '../../database/importSites';
import { formatCount } from '../../domain/units';
import { useDependencies } from '../../hooks/useDependencies';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { LandscapeBadge } from '../art/LandscapeBadge';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';
import { StartupLayout } from './StartupLayout';

const STEP_PROGRESS = {
  reading: { label: 'Unpacking the sites…', width: '33%' },
  saving: { label: 'Saving them to your phone…', width: '67%' },
} as const;

export function ImportScreen({ step, isUpdate }: { step: ImportStep; isUpdate: boolean }) {
  const styles = useStyles();
  const { bundledData } = useDependencies();
  const { label, width } = STEP_PROGRESS[step];
  const siteCount = formatCount(bundledData.meta.siteCount, 'free campsite');
  return (
    <StartupLayout>
      <EmptyState
        illustration={<LandscapeBadge landscape="forest" />}
        title={isUpdate ? 'Updating your campsites' : 'Welcome to Pinyon'}
        message={
          isUpdate
            ? `This update has ${siteCount}. Your favorites and notes stay as they are.`
            : `Setting up ${siteCount} that you can browse with no signal.`
        }
      >
        <View role="progressbar" aria-label={label} style={styles.track}>
          <View style={[styles.fill, { width }]} />
        </View>
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </EmptyState>
    </StartupLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { marginVertical: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
  label: { textAlign: 'center' },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
