// Recognises what a method step asks the baker to do.
import type { StageKind } from '../../recipe';
import { createWordPattern, normalizeWords } from '../text/words';

export const STAGE_KIND_BY_ACTIVITY = {
  autolyse: 'mix',
  mix: 'mix',
  knead: 'mix',
  rest: 'other',
  bulk: 'bulk',
  shape: 'shape',
  proof: 'proof',
  chill: 'coldProof',
  preheat: 'other',
  bake: 'bake',
  cool: 'other',
} as const satisfies Record<string, StageKind>;

export type Activity = keyof typeof STAGE_KIND_BY_ACTIVITY;

/** The first match wins, so "mix and let rise" is a rise. */
const ACTIVITY_WORDS: [Activity, RegExp][] = [
  [
    'bake',
    createWordPattern(
      'bake|^baking$|cook',
      'backen',
      'enfourne[rz]|cuire|cuisson',
      'inforn\\w+|cuoc\\w+|cottura',
      'horne\\w+',
    ),
  ],
  [
    'preheat',
    createWordPattern(
      'pre ?heat|heat (?:the |your )?oven',
      'vorheizen|aufheizen',
      'prechauffe[rz]',
      'preriscald\\w+',
      'precal\\w+',
    ),
  ],
  [
    'chill',
    createWordPattern(
      'fridge|refrigerat\\w+|chill|retard|cold (?:proof|ferment\\w*)',
      'kuhlschrank',
      'frigo\\w*',
      'nevera|refrigerador',
    ),
  ],
  ['autolyse', createWordPattern('autoly[sz]e', 'autolisis?')],
  [
    'proof',
    createWordPattern('proof|proofing|prove|proving|(?:second|final) rise', 'stuckgare', 'appret'),
  ],
  [
    'bulk',
    createWordPattern(
      'bulk|rise|rising|ferment\\w*|doubled?|folds|folding|(?:stretch and|stretch|coil) fold|fold every',
      'gehen|stockgare|dehnen|falten',
      'lever|pousser?|point(?:age|er)|rabats?',
      'lievita\\w+|pieghe',
      'levar|leudar|pliegues',
    ),
  ],
  [
    'cool',
    createWordPattern('cool|cooling', 'abkuhlen|auskuhlen', 'refroidir', 'raffredd\\w+', 'enfriar'),
  ],
  [
    'shape',
    createWordPattern(
      '(?:pre)?shap(?:e|ing)|divide|roll|braid',
      'formen|wirken|teilen',
      'faconn\\w+|divise[rz]',
      'forma(?:r|re|te)?|formiamo',
    ),
  ],
  [
    'knead',
    createWordPattern(
      'knead|kneading',
      '(?:ver|durch)?kneten',
      'petri\\w+',
      'impasta\\w*',
      'amasar?',
    ),
  ],
  [
    'mix',
    createWordPattern(
      'mix|mixing|combine|stir|whisk|dissolve|add',
      '(?:ver)?mischen|verruhren|vermengen',
      'melange[rz]?',
      'mescol\\w+',
      'mezclar?',
    ),
  ],
  [
    'rest',
    createWordPattern(
      'rest|sit|stand|leave|wait',
      'ruhen|stehen|reifen',
      'reposer',
      'ripos\\w+',
      'reposar',
    ),
  ],
];

/** Phrases that mention an activity without asking for it. */
const INCIDENTAL_PHRASES =
  /\b(?:(?:ready to|before you|before) \w+|(?:from|out of|aus) (?:the |dem )?\w+|cool (?:water|place|room)|(?:the )?rest of|proof the yeast|or (?:\w+ ){0,4}(?:fridge|refrigerat\w+))\b/g;

const INSTRUCTION_VERBS = createWordPattern(
  '^(?:mix|bake|knead|fold|shape|roll|cut|heat|top|brush|sprinkle|let|leave|rest|preheat)',
  'add|combine|stir|whisk|dissolve|pour|put|place|take|use|weigh|measure|divide|feed|then',
  'mischen|geben',
  'ajoute[rz]|melange[rz]|verse[rz]',
  'aggiung\\w+|mescol\\w+|sciogli\\w+',
  'anad\\w+|agregar?|mezclar',
);

export function findActivity(text: string): Activity | undefined {
  const words = normalizeWords(text).replace(INCIDENTAL_PHRASES, '');
  return ACTIVITY_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

export function hasInstructionVerb(text: string): boolean {
  // The verb can follow a label: "Autolyse: mix 500 g flour".
  return text.split(/[:,–-] /).some((clause) => INSTRUCTION_VERBS.test(normalizeWords(clause)));
}
