import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { Note } from '@/lib/recipe';
import { useCurrentMinute } from '@/state/clock';
import { spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { AddRow } from '@/ui/ListRow';
import { PagedListCard } from '@/ui/PagedListCard';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

function NoteRow({ note: { id, text, createdAt, ambientTempC } }: { note: Note }): ReactNode {
  const { formatDate, formatTemperature } = useFormatter();
  const now = useCurrentMinute();
  return (
    <Touchable
      accessibilityHint={t('recipes.notes.edit')}
      onPress={() => router.push({ pathname: '/edit-note', params: { noteId: id } })}
      style={{ gap: spacing.xs, paddingVertical: spacing.md }}
    >
      <Row>
        <Text variant="captionBold" color="textSecondary" flex={1}>
          {joinDetails(
            formatDate(createdAt, now),
            ambientTempC !== undefined &&
              t('recipes.notes.kitchen', { temp: formatTemperature(ambientTempC) }),
          )}
        </Text>
        <Icon name="create-outline" size={18} color="textSecondary" />
      </Row>
      <Text>{text}</Text>
    </Touchable>
  );
}

export function NoteList({ recipeId, notes }: { recipeId: string; notes: Note[] }): ReactNode {
  return (
    <>
      {notes.length === 0 && <Text color="textSecondary">{t('recipes.notes.none')}</Text>}
      <PagedListCard items={notes} renderItem={(note) => <NoteRow key={note.id} note={note} />}>
        <AddRow
          label={t('recipes.notes.add')}
          onPress={() => router.navigate({ pathname: '/new-note', params: { recipeId } })}
        />
      </PagedListCard>
    </>
  );
}
