import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';
import { Badge } from '@/ui/Badge';
import { HighlightCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { type Answer, type Calculation, type Figure, formatFigure } from './calculation';

/** A prompt is as tall as an answer, so the fields under the card stay still while typing. */
const MIN_HEIGHT = { regular: 176, compact: 72 };

function getFigureVariants({ value, unit }: Figure): Record<keyof Figure, TextVariant> {
  const characterCount = value.length + unit.length;
  if (characterCount <= 6) return { value: 'numberHero', unit: 'numberLarge' };
  return { value: characterCount <= 8 ? 'numberXLarge' : 'numberLarge', unit: 'number' };
}

function describeAnswer(answer: Answer): string {
  return `${answer.label}: ${formatFigure(answer)}`;
}

function RegularAnswer({ answer }: { answer: Answer }): ReactNode {
  const { label, value, unit, detail, warning } = answer;
  const variants = getFigureVariants(answer);
  return (
    <>
      <Column
        accessible
        role="status"
        aria-live="polite"
        aria-label={describeAnswer(answer)}
        style={styles.grow}
      >
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
        <Column justify="center" style={styles.grow}>
          <Row align="baseline">
            <Text variant={variants.value} allowFontScaling={false}>
              {value}
            </Text>
            <Text variant={variants.unit} allowFontScaling={false}>
              {unit}
            </Text>
          </Row>
        </Column>
      </Column>
      <Badge label={warning ?? detail} icon={warning === undefined ? undefined : 'warning'} />
    </>
  );
}

function CompactAnswer({ answer }: { answer: Answer }): ReactNode {
  const { label, detail, warning } = answer;
  return (
    <>
      <Row accessible role="status" aria-live="polite" aria-label={describeAnswer(answer)}>
        <Text variant="micro" numberOfLines={2} maxFontSizeMultiplier={1.2} flex={1}>
          {label}
        </Text>
        <Text variant="number" allowFontScaling={false}>
          {formatFigure(answer)}
        </Text>
      </Row>
      <Row gap="xs">
        {warning !== undefined && <Icon name="warning" size={16} />}
        <Text
          variant={warning === undefined ? 'caption' : 'captionBold'}
          maxFontSizeMultiplier={1.2}
          flex={1}
        >
          {warning ?? detail}
        </Text>
      </Row>
    </>
  );
}

interface ResultCardProps {
  calculation: Calculation;
  isCompact: boolean;
}

export function ResultCard({
  calculation: { answer, prompt },
  isCompact,
}: ResultCardProps): ReactNode {
  const { sizeScale } = useTheme();
  const minHeight = MIN_HEIGHT[isCompact ? 'compact' : 'regular'] * sizeScale;
  const AnswerContent = isCompact ? CompactAnswer : RegularAnswer;

  return (
    <HighlightCard tone="primary" style={[styles.card, isCompact && styles.compact, { minHeight }]}>
      {answer ? (
        <AnswerContent answer={answer} />
      ) : (
        <Row gap="md">
          <Text
            variant={isCompact ? 'bodyBold' : 'titleSmall'}
            aria-live="polite"
            maxFontSizeMultiplier={1.2}
            flex={1}
          >
            {prompt}
          </Text>
          {!isCompact && <Illustration name="bowl" size={104} />}
        </Row>
      )}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, justifyContent: 'center' },
  compact: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.betweenCards,
    borderRadius: radius.card,
  },
  grow: { flexGrow: 1 },
});
