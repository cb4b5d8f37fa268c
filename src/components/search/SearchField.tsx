import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../domain/search';
import type { SearchText } from '../../hooks/useSearchText';
import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { CAPPED_TEXT_PROPS } from '../common/Text';

interface SearchFieldProps {
  search: SearchText;
  isFloating?: boolean;
  /** Fires when the field gains focus and on each keystroke. */
  onEdit?(): void;
  onSubmit?(): void;
}

export function SearchField({ search, isFloating = false, onEdit, onSubmit }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.field, isFloating && styles.floating]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        {...CAPPED_TEXT_PROPS}
        role="searchbox"
        aria-label="Search"
        placeholder="Site, state or town"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={search.text}
        onChangeText={(text) => {
          search.changeText(text);
          onEdit?.();
        }}
        onFocus={onEdit}
        onSubmitEditing={() => {
          search.commitText(search.text);
          onSubmit?.();
        }}
        style={styles.input}
      />
      {search.text !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => search.commitText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  field: {
    flex: 1,
    height: sizes.mapControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  floating,
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: typography.rowTitle.fontSize,
    color: colors.text,
  },
}));
