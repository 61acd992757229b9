import type { DecorativeImageProps } from './decorative-image';

const IMAGE_STYLE = { width: '100%', height: '100%', objectFit: 'contain' } as const;

export function DecorativeImage({ source }: DecorativeImageProps) {
  const url = typeof source === 'object' ? source.uri : String(source);
  return <img src={url} alt="" loading="lazy" draggable={false} style={IMAGE_STYLE} />;
}
