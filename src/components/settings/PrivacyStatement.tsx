import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const PARAGRAPHS = [
  'Pinyon has no account and no tracking. Favorites and notes stay on this phone.',
  'Opening a spot online sends its coordinates to the weather, photo, trail and routing services. Routing also gets your approximate location.',
  'The map requests the area you view from Google or OpenStreetMap, under their privacy policies.',
];

export function PrivacyStatement() {
  return (
    <View style={styles.statement}>
      <Icon icon={ShieldCheck} color="primary" />
      <View style={styles.text}>
        <Text variant="bodyStrong">No data is collected.</Text>
        {PARAGRAPHS.map((paragraph) => (
          <Text key={paragraph} variant="secondary" color="textSecondary">
            {paragraph}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 6 },
});
