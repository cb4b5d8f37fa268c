import { useAppDispatch } from '../../hooks/useStore';
import { openWebLink } from '../../store/handOffs';
import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function OsmAttribution() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Touchable role="link" onPress={() => dispatch(openWebLink(COPYRIGHT_URL))} style={styles.target}>
      <Text variant="caption" isCapped style={styles.text}>
        © OpenStreetMap contributors
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 0,
    zIndex: -1,
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
  },
  text: {
    marginBottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.surface,
  },
}));
