import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n/i18n';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { useRecipeForm } from './form/formValues';

interface ReviewMarkProps {
  path: `${'ingredients' | 'stages'}.${number}`;
  name: string;
}

/** Says why a pasted row is an estimate and quotes its source, until the baker confirms it. */
export function ReviewMark({ path, name }: ReviewMarkProps): ReactNode {
  const styles = useStyles();
  const { control, setValue } = useRecipeForm();
  const review = useWatch({ control, name: `${path}.review` });
  if (!review) return null;

  return (
    <Row style={styles.mark}>
      <Column flex={1}>
        <Text variant="captionBold">{t(`paste.reasons.${review.reason}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('paste.source', { text: review.sourceText })}
        </Text>
      </Column>
      <IconButton
        icon="checkmark"
        label={t('paste.confirm', { name })}
        onPress={() => setValue(`${path}.review`, null)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.accentMuted,
  },
}));
