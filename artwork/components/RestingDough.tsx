import type { ReactElement, ReactNode } from 'react';

import { Group } from './Group';
import { Clock, SideView } from './Kitchen';

const REST_DURATION_MIN = 30;

interface RestingDoughProps {
  /** The elapsed fraction of REST_DURATION_MIN. */
  rest: number;
  clockOpacity: number;
  /** The covered container, standing on y = 0. */
  children: ReactNode;
}

/** The rest that ends a set of folds. */
export function RestingDough({ rest, clockOpacity, children }: RestingDoughProps): ReactElement {
  return (
    <g>
      <SideView>{children}</SideView>
      <Group y={-180} opacity={clockOpacity}>
        <Clock elapsed={rest / 2} label={`${Math.round(rest * REST_DURATION_MIN)} min`} />
      </Group>
    </g>
  );
}
