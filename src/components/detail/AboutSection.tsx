import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Site } from '../../domain/site';
import { formatFeeEvidence, listSiteFacts } from '../../domain/siteFacts';
import { useUnits } from '../../hooks/useUnits';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { SectionCard } from '../common/SectionCard';
import { StatusRow } from '../common/StatusRow';
import { Text } from '../common/Text';
import { Footnote } from './Footnote';

function SiteDescription({ site }: { site: Site }) {
  const styles = useStyles();
  const facts = listSiteFacts(site, useUnits());
  return (
    <>
      <Text selectable>{site.description}</Text>
      <View style={styles.feeEvidence}>
        <Icon icon={site.feeEvidence === 'agency' ? BadgeCheck : Users} color="primary" />
        <Text variant="label" color="primary" style={styles.feeText}>
          {formatFeeEvidence(site)}
        </Text>
      </View>
      {facts.length > 0 && (
        <View>
          {facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <Text color="textSecondary">{label}</Text>
              <Text variant="bodyStrong">{value}</Text>
            </View>
          ))}
        </View>
      )}
      <Footnote
        icon={Info}
        text="Descriptions come from agency and camper reports, which are subjective. Opinions differ and conditions change."
      />
    </>
  );
}

/** A `site` of `null` means that the read failed. */
export function AboutSection({ site, onRetry }: { site: Site | null; onRetry(): void }) {
  return (
    <SectionCard title="About this spot">
      {site ? (
        <SiteDescription site={site} />
      ) : (
        <StatusRow
          icon={TriangleAlert}
          message="Couldn’t read this site’s details"
          button={{ label: 'Retry', 'aria-label': 'Retry reading the details', onPress: onRetry }}
        />
      )}
    </SectionCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  feeEvidence: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
  feeText: { flex: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
