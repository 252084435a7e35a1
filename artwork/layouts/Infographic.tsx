import type { ReactElement } from 'react';

import { Canvas } from '../components/Canvas';
import { Clip, Group } from '../components/Group';
import { measureText, Paragraph, Text, wrapText } from '../components/Text';
import { getItem } from '../lib/geometry';
import { formatCaption, type Lesson, type Panel } from '../lib/lessons';
import { colors } from '../theme';

const PAGE_WIDTH = 1170;
const MARGIN = 48;
const GAP = 36;
const PADDING = 32;
const CARD_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const WIDE_TILE_WIDTH = CARD_WIDTH - 2 * PADDING;
const SIDE_TILE_WIDTH = 390;
const MIN_SIDE_TILE_HEIGHT = 330;
const BODY = { size: 46, lineHeight: 60 };
const TITLE_SIZE = 58;
const TITLE_HEIGHT = 76;
const SUMMARY_Y = 280;

interface CardLayout {
  panel: Panel;
  title: string;
  lines: string[];
  height: number;
  textX: number;
  textY: number;
}

interface PageLayout {
  width: number;
  height: number;
  title: string;
  summaryLines: string[];
  cards: (CardLayout & { y: number })[];
}

function calculateCardLayout(panel: Panel, title: string, text: string): CardLayout {
  const textX = panel.layout === 'side' ? SIDE_TILE_WIDTH + 2 * PADDING : PADDING + 12;
  const textWidth = CARD_WIDTH - textX - PADDING;
  if (measureText(title, 'title', TITLE_SIZE) > textWidth) {
    throw new RangeError(`title must fit ${textWidth} px, received "${title}"`);
  }
  const lines = wrapText(formatCaption(text), BODY.size, textWidth);
  const textHeight = TITLE_HEIGHT + lines.length * BODY.lineHeight;
  if (panel.layout === 'side') {
    const height = Math.max(textHeight, MIN_SIDE_TILE_HEIGHT) + 2 * PADDING;
    return { panel, title, lines, height, textX, textY: (height - textHeight) / 2 };
  }
  const textY = panel.layout === 'wide' ? panel.pictureHeight + 2 * PADDING : PADDING + 8;
  return { panel, title, lines, height: textY + textHeight + PADDING + 4, textX, textY };
}

export function calculatePageLayout(lesson: Lesson, panels: Panel[]): PageLayout {
  const summaryLines = wrapText(lesson.summary, BODY.size, CARD_WIDTH - 200);
  const cards: PageLayout['cards'] = [];
  let y = SUMMARY_Y + summaryLines.length * BODY.lineHeight;
  for (const [index, { title, text }] of lesson.sections.entries()) {
    const card = calculateCardLayout(getItem(panels, index), title, text);
    cards.push({ ...card, y });
    y += card.height + GAP;
  }
  return { width: PAGE_WIDTH, height: y - GAP + MARGIN, title: lesson.title, summaryLines, cards };
}

function PictureTile({
  panel,
  cardHeight,
}: {
  panel: Exclude<Panel, { layout: 'tip' }>;
  cardHeight: number;
}): ReactElement {
  const isWide = panel.layout === 'wide';
  const width = isWide ? WIDE_TILE_WIDTH : SIDE_TILE_WIDTH;
  const height = isWide ? panel.pictureHeight : cardHeight - 2 * PADDING;
  const path = `M32 0H${width - 32}q32 0 32 32V${height - 32}q0 32-32 32H32q-32 0-32-32V32Q0 0 32 0Z`;
  return (
    <Group x={PADDING} y={PADDING}>
      <path d={path} fill={panel.tint} stroke="none" />
      <Clip path={path}>
        {isWide ? (
          panel.picture
        ) : (
          <Group x={width / 2} y={height / 2}>
            {panel.picture}
          </Group>
        )}
      </Clip>
    </Group>
  );
}

function Card({ panel, title, lines, height, textX, textY }: CardLayout): ReactElement {
  const shape = { width: CARD_WIDTH, height, rx: 56 };
  const isHighlighted = panel.layout === 'side' && panel.isHighlighted;
  return (
    <g>
      {isHighlighted && <rect {...shape} x={12} y={12} fill={colors.outline} />}
      {panel.layout === 'tip' ? (
        <rect {...shape} fill={colors.timerMuted} stroke="none" />
      ) : (
        <g>
          <rect {...shape} fill={isHighlighted ? colors.accent : colors.surface} />
          <PictureTile panel={panel} cardHeight={height} />
        </g>
      )}
      <Text
        x={textX}
        y={textY + 52}
        size={TITLE_SIZE}
        font="title"
        color={panel.layout === 'tip' ? colors.timerStrong : colors.text}
      >
        {title}
      </Text>
      <Paragraph x={textX} y={textY + TITLE_HEIGHT + 42} lines={lines} {...BODY} />
    </g>
  );
}

export function Infographic({
  width,
  height,
  title,
  summaryLines,
  cards,
}: PageLayout): ReactElement {
  return (
    <Canvas width={width} height={height} background={colors.background}>
      <Text x={MARGIN} y={96} size={36} font="label" letterSpacing={4} color={colors.primaryStrong}>
        LOAFWRIGHT GUIDE
      </Text>
      <Text x={MARGIN} y={200} size={100} font="title">
        {title}
      </Text>
      <Paragraph
        x={MARGIN}
        y={SUMMARY_Y}
        lines={summaryLines}
        color={colors.textSecondary}
        {...BODY}
      />
      {cards.map(({ y, ...card }) => (
        <Group key={card.title} x={MARGIN} y={y}>
          <Card {...card} />
        </Group>
      ))}
    </Canvas>
  );
}
