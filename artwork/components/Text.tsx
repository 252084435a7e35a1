import type { ReactElement } from 'react';

import { createRasterizer } from '../lib/rasterize';
import { colors, type FontName, fonts } from '../theme';
import { Canvas } from './Canvas';

interface TextProps {
  x?: number;
  /** Baseline. */
  y?: number;
  size: number;
  font?: FontName;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
  letterSpacing?: number;
  children: string;
}

export function Text({
  size,
  font = 'body',
  color = colors.text,
  anchor,
  ...textProps
}: TextProps): ReactElement {
  return (
    <text
      {...fonts[font]}
      {...textProps}
      fontSize={size}
      fill={color}
      stroke="none"
      textAnchor={anchor}
    />
  );
}

const widthCache = new Map<string, number>();

export function measureText(text: string, font: FontName, size: number): number {
  const cacheKey = `${font}:${size}:${text}`;
  const width =
    widthCache.get(cacheKey) ??
    createRasterizer(
      <Canvas width={100} height={100}>
        <Text font={font} size={size}>
          {text}
        </Text>
      </Canvas>,
    ).getBBox()?.width ??
    0;
  widthCache.set(cacheKey, width);
  return width;
}

/** Breaks body text into lines no wider than `maxWidth`; SVG has no text wrapping. */
export function wrapText(text: string, size: number, maxWidth: number): string[] {
  const lines: string[] = [];
  let currentLine = '';
  for (const word of text.split(' ')) {
    const candidate = currentLine ? `${currentLine} ${word}` : word;
    if (measureText(candidate, 'body', size) <= maxWidth) {
      currentLine = candidate;
    } else {
      lines.push(currentLine);
      currentLine = word;
    }
  }
  return [...lines, currentLine];
}

interface ParagraphProps {
  x: number;
  y: number;
  lines: string[];
  size: number;
  lineHeight: number;
  color?: string;
}

export function Paragraph({ y, lines, lineHeight, ...textProps }: ParagraphProps): ReactElement {
  return (
    <g>
      {lines.map((line, index) => (
        <Text key={index} y={y + index * lineHeight} {...textProps}>
          {line}
        </Text>
      ))}
    </g>
  );
}

interface BadgeProps {
  x: number;
  y: number;
  size?: number;
  fill?: string;
  opacity?: number;
  children: string;
}

/** An outlined pill centred on (`x`, `y`). */
export function Badge({
  x,
  y,
  size = 27,
  fill = colors.surface,
  opacity,
  children,
}: BadgeProps): ReactElement {
  const width = measureText(children, 'label', size) + size * 1.3;
  const height = size * 1.75;
  return (
    <g transform={`translate(${x} ${y})`} opacity={opacity}>
      <rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={fill}
        strokeWidth={4}
      />
      <Text y={size * 0.35} size={size} font="label" anchor="middle">
        {children}
      </Text>
    </g>
  );
}
