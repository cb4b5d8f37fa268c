import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import type { SkyCondition } from '../../domain/skyCondition';
import { Icon } from '../common/Icon';

const DAY_ICONS: Record<SkyCondition, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  wind: Wind,
  rain: CloudRain,
  snow: Snowflake,
  thunderstorm: CloudLightning,
};

const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partlyCloudy: CloudMoon };

interface SkyIconProps {
  condition: SkyCondition | null;
  isDaytime: boolean;
  size: number;
}

export function SkyIcon({ condition, isDaytime, size }: SkyIconProps) {
  const icons = isDaytime ? DAY_ICONS : NIGHT_ICONS;
  return <Icon icon={condition ? icons[condition] : Thermometer} color="primary" size={size} />;
}
