import type { ViewTopic } from '@steady/domain/circle/view-topics';
import ChartColumn from '@lucide/icons/icons/chart-column';
import Heart from '@lucide/icons/icons/heart';
import IdCard from '@lucide/icons/icons/id-card';
import ListChecks from '@lucide/icons/icons/list-checks';
import MapPin from '@lucide/icons/icons/map-pin';
import Pill from '@lucide/icons/icons/pill';
import type { IconGlyph } from '../../ui/icon';

export const TOPIC_ICONS: Record<ViewTopic, IconGlyph> = {
  routinesView: ListChecks,
  health: Pill,
  emotions: Heart,
  activity: ChartColumn,
  location: MapPin,
  supportDetails: IdCard,
};
