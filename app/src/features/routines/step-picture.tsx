import type { PictureRef } from '@steady/domain/fields';
import { TextBadge } from '../../ui/text-badge';
import { Picture } from '../pictures/picture';

interface StepPictureProps {
  picture: PictureRef | null;
  /** A step with no picture shows its number. Null for a one-off task, which has none. */
  stepIndex: number | null;
  size?: number;
}

export function StepPicture({ picture, stepIndex, size = 40 }: StepPictureProps) {
  if (picture || stepIndex === null) return <Picture picture={picture ?? 'memo'} size={size} />;
  return <TextBadge variant="subtle" text={String(stepIndex + 1)} size={size} />;
}
