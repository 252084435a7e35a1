import { easeBetween } from './keyframes';

/** Each value is in [0, 1]. */
interface BasketTransfer {
  carry: number;
  lift: number;
  release: number;
  badgeOpacity: number;
}

/** The timing of moving a shaped loaf from the counter into its basket. */
export function animateBasketTransfer(progress: number): BasketTransfer {
  const carry = easeBetween(progress, 0.15, 0.6);
  return {
    carry,
    lift: Math.sin(carry * Math.PI),
    release: easeBetween(progress, 0.62, 0.85),
    badgeOpacity: easeBetween(progress, 0.74, 0.82),
  };
}
