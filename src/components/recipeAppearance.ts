import type { Category, StageKind } from '@/lib/recipe';
import type { Tone } from '@/theme/theme';
import type { IconName } from '@/ui/Icon';
import type { IllustrationName } from '@/ui/Illustration';

export const CATEGORY_ILLUSTRATIONS: Record<Category, { name: IllustrationName; tone: Tone }> = {
  bread: { name: 'baguette', tone: 'accent' },
  sourdough: { name: 'boule', tone: 'timer' },
  pizza: { name: 'pizza', tone: 'primary' },
  pastry: { name: 'croissant', tone: 'premium' },
  other: { name: 'bowl', tone: 'accent' },
};

export const STAGE_ICONS: Record<StageKind, IconName> = {
  preferment: 'flask-outline',
  mix: 'water-outline',
  bulk: 'trending-up-outline',
  shape: 'hand-left-outline',
  proof: 'hourglass-outline',
  coldProof: 'snow-outline',
  bake: 'flame-outline',
  other: 'time-outline',
};
