import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';

import type { ListKind } from '../../domain/records';

export const LIST_KIND_ICONS: Record<ListKind, LucideIcon> = {
  area: MapPin,
  status: CircleDot,
  owner: HardHat,
  category: Tag,
};
