import { ScreenHeader } from '../components/common/ScreenHeader';

export function FavoritesScreen() {
  return <ScreenHeader title="Favorites" />;
}
