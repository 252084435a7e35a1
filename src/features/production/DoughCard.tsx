import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getRecipeIllustration } from '@/components/recipeAppearance';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Bake } from '@/lib/bake';
import { findBatchBakes } from '@/lib/production/batchBakes';
import type { Dough, InvalidDough } from '@/lib/production/production';
import type { OrderLine } from '@/lib/production/productionSheet';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Callout } from '@/ui/Callout';
import { ListCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { describeBatches, describeDoughError, formatPieces } from './productionText';

interface DoughCardProps<Group = Dough | InvalidDough> {
  sheetId: string;
  dough: Group;
  activeBakes: Bake[];
}

function DoughLink({ sheetId, dough, activeBakes }: DoughCardProps<Dough>): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const startedCount = findBatchBakes(dough, activeBakes).filter(Boolean).length;

  return (
    <Touchable
      onPress={() => router.push(`/production/${sheetId}/${dough.recipeId}`)}
      style={styles.row}
    >
      <Row gap="md">
        {!isCompact && <IllustrationTile {...getRecipeIllustration(dough.batchRecipe)} size={56} />}
        <Column flex={1} gap="xs">
          <Text variant="titleSmall">{dough.name}</Text>
          <Text variant="bodyBold" color="primaryStrong">
            {describeBatches(formatter, dough)}
          </Text>
          {startedCount > 0 && (
            <Badge
              tone="timer"
              icon="timer"
              label={t('production.batch.startedCount', { startedCount, total: dough.batchCount })}
            />
          )}
        </Column>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
    </Touchable>
  );
}

function DoughError({ dough }: { dough: InvalidDough }): ReactNode {
  const formatter = useFormatter();
  return (
    <Column gap="sm" style={styles.row}>
      <Text variant="titleSmall">{dough.name}</Text>
      <Callout tone="danger" {...describeDoughError(formatter, dough)} />
    </Column>
  );
}

function OrderRow({
  sheetId,
  dough,
  line,
}: Pick<DoughCardProps, 'sheetId' | 'dough'> & { line: OrderLine }): ReactNode {
  const pieces = formatPieces(useFormatter(), line);
  return (
    <Touchable
      aria-label={t('production.order.editLabel', { pieces, name: dough.name })}
      onPress={() => router.push({ pathname: '/edit-order', params: { sheetId, lineId: line.id } })}
      style={styles.row}
    >
      <Row>
        <Text variant="numberSmall" color={dough.error ? 'danger' : 'text'} flex={1}>
          {pieces}
        </Text>
        <Icon name="create-outline" color="textSecondary" />
      </Row>
    </Touchable>
  );
}

/** A dough's batches, or the reason why it has none, above its order lines. */
export function DoughCard({ sheetId, dough, activeBakes }: DoughCardProps): ReactNode {
  return (
    <ListCard>
      {dough.error ? (
        <DoughError dough={dough} />
      ) : (
        <DoughLink sheetId={sheetId} dough={dough} activeBakes={activeBakes} />
      )}
      {dough.lines.map((line) => (
        <OrderRow key={line.id} sheetId={sheetId} dough={dough} line={line} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
