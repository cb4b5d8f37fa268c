import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Database from 'lucide-react-native/icons/database';
import { ScrollView, StyleSheet, View } from 'react-native';

import appManifest from '../../app.json';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Text } from '../components/common/Text';
import { ChoiceRow } from '../components/settings/ChoiceRow';
import { ClearCacheRow } from '../components/settings/ClearCacheRow';
import { MapTypePicker } from '../components/settings/MapTypePicker';
import { PrivacyStatement } from '../components/settings/PrivacyStatement';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { formatCalendarDate } from '../domain/dates';
import { formatCount } from '../domain/units';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { preferencesChanged } from '../store/settingsSlice';
import { spacing } from '../styles/metrics';
import type { TabScreenProps } from './routes';

const UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.settings.preferences);
  const meta = useAppSelector((state) => state.catalog.meta);

  return (
    <>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsGroup title="Default map">
          <View style={styles.mapTypes}>
            <MapTypePicker />
          </View>
        </SettingsGroup>
        <SettingsGroup title="Display">
          <ChoiceRow
            label="Units"
            options={UNIT_OPTIONS}
            value={preferences.units}
            onChange={(units) => dispatch(preferencesChanged({ units }))}
          />
          <ChoiceRow
            label="Theme"
            options={THEME_OPTIONS}
            value={preferences.theme}
            onChange={(theme) => dispatch(preferencesChanged({ theme }))}
          />
        </SettingsGroup>
        <SettingsGroup title="Data">
          {meta && (
            <ListRow
              title="Data version"
              subtitle={`${meta.version} · ${formatCalendarDate(meta.builtAt)} · ${formatCount(meta.siteCount, 'site')}`}
              leading={<Icon icon={Database} color="primary" />}
            />
          )}
          <ClearCacheRow />
          <ListRow
            title="Sources and licenses"
            leading={<Icon icon={BookOpen} color="primary" />}
            trailing={<Icon icon={ChevronRight} color="textSecondary" />}
            onPress={() => navigation.navigate('Sources')}
          />
        </SettingsGroup>
        <SettingsGroup title="Privacy">
          <PrivacyStatement />
        </SettingsGroup>
        <Text variant="caption" color="textSecondary" style={styles.version}>
          {`${appManifest.name} ${appManifest.version}`}
        </Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  mapTypes: { marginHorizontal: -spacing.xs, paddingVertical: spacing.sm },
  version: { textAlign: 'center' },
});
