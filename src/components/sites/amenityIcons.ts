import type { LucideIcon } from 'lucide-react-native';
import Caravan from 'lucide-react-native/icons/caravan';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Signal from 'lucide-react-native/icons/signal';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';

import type { Amenity } from '../../domain/site';

export const AMENITY_ICONS: Record<Amenity, LucideIcon> = {
  water: Droplet,
  toilets: Toilet,
  bigRig: Caravan,
  tent: Tent,
  pets: PawPrint,
  fire: Flame,
  cellSignal: Signal,
};
