import type { RowGroup } from '../ingredients/rowGroup';
import type { Step } from '../stages/methodStages';
import type { ClassifiedLine } from './classifyLines';

export interface Outline {
  name?: string;
  yieldNote?: string;
  groups: RowGroup[];
  steps: Step[];
  unparsedLines: string[];
}

export interface ReaderState extends Outline {
  section: 'introduction' | 'ingredients' | 'method';
  /** Notes interrupt a section, and their amounts and times do not count. */
  isInNotes: boolean;
  group: RowGroup;
  /** The heading that will title the next step. */
  stepHeading?: string;
  lastStepLine?: ClassifiedLine;
  /** The names of the parts whose rows have been read, such as "levain". */
  buildWords: Set<string>;
}

export interface Cursor {
  line: ClassifiedLine;
  previous?: ClassifiedLine;
  next?: ClassifiedLine;
}
