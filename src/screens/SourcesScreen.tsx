import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/common/IconButton';
import { LinkRow } from '../components/common/LinkRow';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CREDIT_GROUPS } from '../components/settings/credits';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { spacing } from '../styles/metrics';
import type { StackScreenProps } from './routes';

export function SourcesScreen({ navigation }: StackScreenProps<'Sources'>) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScreenHeader
        title="Sources and licenses"
        leading={<IconButton icon={ChevronLeft} label="Back" variant="surface" onPress={navigation.goBack} />}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        {CREDIT_GROUPS.map(({ title, credits }) => (
          <SettingsGroup key={title} title={title}>
            {credits.map((credit) => (
              <LinkRow key={credit.title} {...credit} />
            ))}
          </SettingsGroup>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
