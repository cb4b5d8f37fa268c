import { Image, View } from 'react-native';

import launchLogo from '../../assets/images/launch-logo.png';
import { createThemedStyles } from '../../styles/theme';

/** Matches the logo of the native launch screens. */
const LOGO_SIZE = 128;

/** Continues the native launch screen until the stored sites are read. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Opening Pinyon" style={styles.screen}>
      <Image source={launchLogo} fadeDuration={0} style={styles.logo} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
}));
