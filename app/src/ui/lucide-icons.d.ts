// The package declares types only for its root, which would bundle every icon.
declare module '@lucide/icons/icons/*' {
  import type { LucideIconData } from '@lucide/icons';

  const glyph: LucideIconData;
  export default glyph;
}
