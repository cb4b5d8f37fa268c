import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Scissors from 'lucide-react-native/icons/scissors';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../domain/favorite';
import type { ImportSummary } from '../../domain/gpx/planImport';
import { formatCount } from '../../domain/units';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

const COUNT_ROWS = [
  { key: 'addedFavoriteCount', icon: Star, noun: 'favorite', outcome: 'added' },
  {
    key: 'addedWaypointCount',
    icon: MapPin,
    noun: 'spot',
    outcome: 'saved as your own',
    subtitle: 'Not verified as free camping',
  },
  {
    key: 'updatedNoteCount',
    icon: NotebookPen,
    noun: 'note',
    outcome: 'updated',
    subtitle: 'What you had written comes first',
  },
  { key: 'unchangedCount', icon: Check, noun: 'place', outcome: 'already saved' },
] as const;

export function ImportSummaryView({ summary }: { summary: ImportSummary }) {
  const { cutNoteNames } = summary;
  return (
    <>
      <Card style={styles.card}>
        {COUNT_ROWS.filter(({ key }) => summary[key] > 0).map((row) => (
          <ListRow
            key={row.key}
            leading={<IconBadge icon={row.icon} />}
            title={`${formatCount(summary[row.key], row.noun)} ${row.outcome}`}
            subtitle={'subtitle' in row ? row.subtitle : undefined}
          />
        ))}
      </Card>
      {cutNoteNames.length > 0 && (
        <Card style={styles.card}>
          <ListRow
            leading={<IconBadge icon={Scissors} tone="warning" />}
            title={`${formatCount(cutNoteNames.length, 'note')} cut at ${MAX_NOTE_LENGTH} characters`}
            subtitle="The full text is still in your file"
          />
          <Text style={styles.names}>{cutNoteNames.join('; ')}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  names: { paddingLeft: 48, paddingBottom: spacing.sm },
});
