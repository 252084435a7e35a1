import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { MAX_RATING } from '@/lib/limits';
import { controlHeight } from '@/theme/tokens';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function RatingStars({ rating }: { rating: number }): ReactNode {
  return (
    <Row gap="xs" accessible role="img" aria-label={t('common.stars', { count: rating })}>
      {RATINGS.map((star) => (
        <Icon
          key={star}
          name={star <= rating ? 'star' : 'star-outline'}
          size={15}
          color="accentStrong"
        />
      ))}
    </Row>
  );
}

interface RatingInputProps {
  /** 0 means not rated. */
  value: number;
  onChange: (value: number) => void;
}

/** Tapping the selected star again clears the rating. */
export function RatingInput({ value, onChange }: RatingInputProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label={t('common.rating')} style={{ gap: 0 }}>
      {RATINGS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-label={t('common.stars', { count: star })}
          aria-checked={star === value}
          onPress={() => onChange(star === value ? 0 : star)}
          style={{
            flex: 1,
            height: controlHeight.button,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Icon name={star <= value ? 'star' : 'star-outline'} size={38} />
        </Touchable>
      ))}
    </Row>
  );
}
