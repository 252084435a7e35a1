// Gives each preferment of the ingredient list the stage at which it is built.
import type { ImportedStage } from '../importedRecipe';
import type { ParsedRow } from '../ingredients/ingredientRow';
import type { RowGroup } from '../ingredients/rowGroup';
import { describesPrefermentBuild, findBuildWord } from '../outline/headings';
import { formatName, removeParentheses } from '../text/words';
import { findTimeMentions } from './timeMentions';
import { calculateTiming } from './timing';

export const MIN_PREFERMENT_DURATION_MIN = 120;
const MIX_STAGE: ImportedStage = {
  id: 'mix',
  kind: 'mix',
  activity: 'mix',
  title: '',
  instructions: '',
  durationMin: 0,
};

/** The step under the preferment's own heading, else a first step that reads like a build. */
function findBuildStage(
  group: RowGroup,
  stages: readonly ImportedStage[],
): ImportedStage | undefined {
  const buildWord = findBuildWord(group.title);
  const titledStage = stages.find(
    ({ title }) => buildWord && findBuildWord(title) === buildWord && !/^add/i.test(title),
  );
  const [firstStage] = stages;
  const isFirstStageBuild =
    firstStage !== undefined &&
    firstStage.durationMin >= MIN_PREFERMENT_DURATION_MIN &&
    describesPrefermentBuild(firstStage.instructions);
  return titledStage ?? (isFirstStageBuild ? firstStage : undefined);
}

export function assignPrefermentStages(
  groups: readonly RowGroup[],
  methodStages: readonly ImportedStage[],
): { rows: ParsedRow[]; stages: ImportedStage[] } {
  // A recipe that is all one "Poolish" section has nothing to build ahead.
  const hasFinalDough = groups.some(({ kind }) => kind !== 'preferment' && kind !== 'excluded');
  const prefermentStages: ImportedStage[] = [];
  let otherStages = [...methodStages];

  const rows = groups.flatMap((group) => {
    if (group.kind !== 'preferment' || !hasFinalDough) return group.rows;
    const buildStage = findBuildStage(group, otherStages);
    const id = `preferment-${prefermentStages.length + 1}`;
    otherStages = otherStages.filter((stage) => stage !== buildStage);
    prefermentStages.push({
      ...(buildStage ?? {
        instructions: '',
        ...calculateTiming(group.title, findTimeMentions(group.title)),
      }),
      id,
      kind: 'preferment',
      title: formatName(removeParentheses(group.title)),
    });
    return group.rows.map((row) => ({ ...row, stageId: id }));
  });

  // Without a further stage, the final dough would be weighed with the preferment.
  if (prefermentStages.length > 0 && otherStages.length === 0) otherStages = [MIX_STAGE];
  return { rows, stages: [...prefermentStages, ...otherStages] };
}
