import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import type { Stage } from '@/lib/recipe';
import { Text } from '@/ui/Text';

export function StageInstructions({ stage }: { stage: Stage }): ReactNode {
  const { formatTemperatureTokens } = useFormatter();
  if (stage.instructions === '') return null;
  return <Text variant="instruction">{formatTemperatureTokens(stage.instructions)}</Text>;
}
