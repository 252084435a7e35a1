import type { Tone } from '@/theme/theme';

import bulkRiseGuide from '../../../assets/lessons/bulk-rise-guide.png';
import coilFold from '../../../assets/lessons/coil-fold.png';
import feedStarter from '../../../assets/lessons/feed-starter.png';
import flourGuide from '../../../assets/lessons/flour-guide.png';
import pizzaOvenSetup from '../../../assets/lessons/pizza-oven-setup.png';
import pizzaStyles from '../../../assets/lessons/pizza-styles.png';
import pokeTest from '../../../assets/lessons/poke-test.png';
import readingTheCrumb from '../../../assets/lessons/reading-the-crumb.png';
import scoringPatterns from '../../../assets/lessons/scoring-patterns.png';
import shapeBatard from '../../../assets/lessons/shape-batard.png';
import shapeBoule from '../../../assets/lessons/shape-boule.png';
import starterCycle from '../../../assets/lessons/starter-cycle.png';
import stretchAndFold from '../../../assets/lessons/stretch-and-fold.png';
import stretchPizza from '../../../assets/lessons/stretch-pizza.png';

/** By lesson id. Each image is transparent, and `tone` tints the tile behind it. */
export const LESSON_THUMBNAILS: Record<string, { source: number; tone: Tone }> = {
  'stretch-and-fold': { source: stretchAndFold, tone: 'accent' },
  'coil-fold': { source: coilFold, tone: 'timer' },
  'shape-boule': { source: shapeBoule, tone: 'premium' },
  'feed-starter': { source: feedStarter, tone: 'primary' },
  'stretch-pizza': { source: stretchPizza, tone: 'timer' },
  'shape-batard': { source: shapeBatard, tone: 'accent' },
  'reading-the-crumb': { source: readingTheCrumb, tone: 'timer' },
  'poke-test': { source: pokeTest, tone: 'primary' },
  'scoring-patterns': { source: scoringPatterns, tone: 'accent' },
  'starter-cycle': { source: starterCycle, tone: 'premium' },
  'pizza-styles': { source: pizzaStyles, tone: 'timer' },
  'pizza-oven-setup': { source: pizzaOvenSetup, tone: 'primary' },
  'flour-guide': { source: flourGuide, tone: 'accent' },
  'bulk-rise-guide': { source: bulkRiseGuide, tone: 'premium' },
};
