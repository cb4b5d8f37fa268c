import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Tent from 'lucide-react-native/icons/tent';
import { ScrollView, View } from 'react-native';

import { formatCoordinate, formatSiteLocation } from '../../domain/labels';
import { getStateName } from '../../domain/states';
import type { Suggestion } from '../../domain/suggestions';
import { formatCount } from '../../domain/units';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

function describeSuggestion(suggestion: Suggestion): { icon: LucideIcon; title: string; subtitle: string } {
  switch (suggestion.kind) {
    case 'site':
      return { icon: Tent, title: suggestion.site.name, subtitle: formatSiteLocation(suggestion.site) };
    case 'town':
      return {
        icon: Building2,
        title: `${suggestion.town.name}, ${suggestion.town.state}`,
        subtitle: 'Find sites near this town',
      };
    case 'state':
      return {
        icon: MapIcon,
        title: getStateName(suggestion.state),
        subtitle: formatCount(suggestion.siteCount, 'free site'),
      };
    case 'coordinate':
      return {
        icon: MapPin,
        title: formatCoordinate(suggestion.coordinate),
        subtitle: 'Find sites near this point',
      };
  }
}

interface SuggestionListProps {
  suggestions: readonly Suggestion[];
  onSelect(suggestion: Suggestion): void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps) {
  const styles = useStyles();
  return (
    <View role="list" aria-label="Suggestions" style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {suggestions.map((suggestion, index) => {
          const { icon, title, subtitle } = describeSuggestion(suggestion);
          return (
            <ListRow
              key={index}
              title={title}
              subtitle={subtitle}
              leading={<IconBadge icon={icon} tone={suggestion.kind === 'site' ? 'primary' : 'muted'} />}
              onPress={() => onSelect(suggestion)}
            />
          );
        })}
        {suggestions.length === 0 && (
          <ListRow
            title="Nothing by that name"
            subtitle="Try a site, a state, a town or coordinates."
            leading={<IconBadge icon={SearchX} tone="muted" />}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ floating }) => ({
  panel: {
    ...floating,
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    borderRadius: radii.card,
  },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
