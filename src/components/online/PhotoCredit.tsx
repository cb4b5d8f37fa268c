import Scale from 'lucide-react-native/icons/scale';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';

import { FLICKR_NOTICE, getPhotoTitle, type Photo } from '../../domain/photo';
import { useAppDispatch } from '../../hooks/useStore';
import { openWebLink } from '../../store/handOffs';
import { spacing } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';

export function PhotoCredit({ photo }: { photo: Photo }) {
  const dispatch = useAppDispatch();
  const { owner, license, pageUrl } = photo;
  return (
    <View style={styles.credit}>
      <View>
        <Text role="heading" variant="sectionTitle" numberOfLines={3}>
          {getPhotoTitle(photo)}
        </Text>
        <Text color="textSecondary">Photo by {owner}</Text>
      </View>
      <View style={styles.links}>
        {license && (
          <Chip
            role="link"
            aria-label={`License: ${license.name}`}
            icon={Scale}
            label={license.name}
            onPress={() => void dispatch(openWebLink(license.url))}
          />
        )}
        <Chip
          role="link"
          icon={ExternalLink}
          label="View on Flickr"
          onPress={() => void dispatch(openWebLink(pageUrl))}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {FLICKR_NOTICE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
