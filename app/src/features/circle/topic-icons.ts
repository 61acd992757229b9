import type { ViewTopic } from '@steady/domain/circle/view-topics';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Heart from 'lucide-react-native/icons/heart';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import type { IconGlyph } from '../../ui/icon';

export const TOPIC_ICONS: Record<ViewTopic, IconGlyph> = {
  routinesView: ListChecks,
  health: Pill,
  emotions: Heart,
  activity: ChartColumn,
  location: MapPin,
  supportDetails: IdCard,
};
