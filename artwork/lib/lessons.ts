import type { ReactElement } from 'react';

import type lessons from '../../src/data/lessons.json';

export type Lesson = (typeof lessons)[number];

export interface SceneProps {
  /** Position within the step, in [0, 1]. */
  progress: number;
}

export interface VideoStep {
  durationSec: number;
  viewLabel?: 'From above' | 'From the side' | 'From the front';
  Scene: (props: SceneProps) => ReactElement;
}

/** A `side` picture is drawn around its tile's centre, a `wide` one from its top left corner. */
export type Panel =
  | { layout: 'side'; picture: ReactElement; tint: string; isHighlighted?: boolean }
  | { layout: 'wide'; picture: ReactElement; tint: string; pictureHeight: number }
  | { layout: 'tip' };

/** `steps[i]` illustrates the lesson's `sections[i]`. The thumbnail is drawn around the origin. */
export interface VideoArtwork {
  steps: VideoStep[];
  thumbnail: ReactElement;
}

/** `panels[i]` illustrates the lesson's `sections[i]`. The thumbnail is drawn around the origin. */
export interface InfographicArtwork {
  panels: Panel[];
  thumbnail: ReactElement;
}

const MIN_OVEN_TEMP_C = 100;

/** Oven temperatures round to 25 °F, the step of an oven dial. */
export function convertToFahrenheit(tempC: number): number {
  const stepF = tempC >= MIN_OVEN_TEMP_C ? 25 : 1;
  return Math.round((tempC * 1.8 + 32) / stepF) * stepF;
}

/**
 * Expands `{tempC:230}` to both units. No-break spaces keep a quantity with its unit and the last
 * word with the one before it.
 */
export function formatCaption(text: string): string {
  return text
    .replace(
      /\{tempC:(\d+)\}/g,
      (_, tempC: string) => `${tempC} °C (${convertToFahrenheit(Number(tempC))} °F)`,
    )
    .replace(/([\d½¾]) (°C|°F|cm|in|g|hours)\b/g, '$1\u00A0$2')
    .replace(/ (\S+)$/, '\u00A0$1');
}
