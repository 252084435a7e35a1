import path from 'node:path';

import lessons from '../src/data/lessons.json';
import { Canvas } from './components/Canvas';
import { Group } from './components/Group';
import { icons } from './icons';
import { bulkRiseGuide } from './infographics/bulk-rise-guide';
import { flourGuide } from './infographics/flour-guide';
import { pizzaOvenSetup } from './infographics/pizza-oven-setup';
import { pizzaStyles } from './infographics/pizza-styles';
import { pokeTest } from './infographics/poke-test';
import { readingTheCrumb } from './infographics/reading-the-crumb';
import { scoringPatterns } from './infographics/scoring-patterns';
import { starterCycle } from './infographics/starter-cycle';
import { calculatePageLayout, Infographic } from './layouts/Infographic';
import { VIDEO_SIZE, VideoFrame } from './layouts/VideoFrame';
import type { InfographicArtwork, Lesson, VideoArtwork } from './lib/lessons';
import { writePng, writeVideo } from './lib/output';
import { coilFold } from './videos/coil-fold';
import { feedStarter } from './videos/feed-starter';
import { shapeBatard } from './videos/shape-batard';
import { shapeBoule } from './videos/shape-boule';
import { stretchAndFold } from './videos/stretch-and-fold';
import { stretchPizza } from './videos/stretch-pizza';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const MEDIA_DIRECTORY = path.join(__dirname, '../server/media');

const ARTWORK_BY_LESSON_ID: Record<string, VideoArtwork | InfographicArtwork> = {
  'stretch-and-fold': stretchAndFold,
  'coil-fold': coilFold,
  'shape-boule': shapeBoule,
  'feed-starter': feedStarter,
  'stretch-pizza': stretchPizza,
  'shape-batard': shapeBatard,
  'reading-the-crumb': readingTheCrumb,
  'poke-test': pokeTest,
  'scoring-patterns': scoringPatterns,
  'starter-cycle': starterCycle,
  'pizza-styles': pizzaStyles,
  'pizza-oven-setup': pizzaOvenSetup,
  'flour-guide': flourGuide,
  'bulk-rise-guide': bulkRiseGuide,
};

function getArtwork(lessonId: string): VideoArtwork | InfographicArtwork {
  const artwork = ARTWORK_BY_LESSON_ID[lessonId];
  if (!artwork) throw new Error(`ARTWORK_BY_LESSON_ID has no entry for ${lessonId}`);
  return artwork;
}

/** The app lays out media from lessons.json, so its figures must match the rendered file. */
function assertLessonField(
  lesson: Lesson,
  field: 'aspectRatio' | 'durationSec',
  expected: number,
): void {
  if (lesson[field] !== expected) {
    throw new Error(
      `${lesson.id}: ${field} in lessons.json must be ${expected}, received ${lesson[field]}`,
    );
  }
}

async function renderVideo(lesson: Lesson, { steps }: VideoArtwork): Promise<void> {
  const durationSec = steps.reduce((sum, step) => sum + step.durationSec, 0);
  assertLessonField(lesson, 'durationSec', durationSec);
  assertLessonField(lesson, 'aspectRatio', VIDEO_SIZE.width / VIDEO_SIZE.height);
  await writeVideo(path.join(MEDIA_DIRECTORY, `${lesson.mediaKey}.mp4`), {
    ...VIDEO_SIZE,
    durationSec,
    renderFrame: (timeSec) => <VideoFrame lesson={lesson} steps={steps} timeSec={timeSec} />,
  });
}

function renderInfographic(lesson: Lesson, { panels }: InfographicArtwork): void {
  const layout = calculatePageLayout(lesson, panels);
  assertLessonField(lesson, 'aspectRatio', Number((layout.width / layout.height).toFixed(4)));
  writePng(path.join(MEDIA_DIRECTORY, `${lesson.mediaKey}.png`), {
    svg: <Infographic {...layout} />,
    format: 'indexed',
  });
}

async function renderLesson(lesson: Lesson): Promise<void> {
  const artwork = getArtwork(lesson.id);
  if ('steps' in artwork) {
    await renderVideo(lesson, artwork);
  } else {
    renderInfographic(lesson, artwork);
  }
}

function renderIcons(): void {
  for (const [name, image] of Object.entries(icons)) {
    writePng(path.join(ASSETS_DIRECTORY, `${name}.png`), image);
  }
}

function renderThumbnails(): void {
  for (const { id } of lessons) {
    const svg = (
      <Canvas width={480} height={330}>
        <Group x={240} y={165}>
          {getArtwork(id).thumbnail}
        </Group>
      </Canvas>
    );
    writePng(path.join(ASSETS_DIRECTORY, 'lessons', `${id}.png`), { svg, format: 'indexed' });
  }
}

export const targets: Record<string, () => void | Promise<void>> = {
  icons: renderIcons,
  thumbnails: renderThumbnails,
  ...Object.fromEntries(lessons.map((lesson) => [lesson.id, () => renderLesson(lesson)])),
};
