// Removes the rows that stand for a part built from other rows, such as "140 g levain".
import { hasOwnHydration } from '../../recipe';
import { roundGrams } from '../../scaling';
import { findBuildWord } from '../outline/headings';
import { markForReview, type ParsedRow } from './ingredientRow';
import { isSameWeight, listRows, type RowGroup, sumGrams } from './rowGroup';

function isWholeBuild(row: ParsedRow, build: RowGroup): boolean {
  return isSameWeight(row.grams, sumGrams(build.rows));
}

function isStarterFeeding({ rows }: RowGroup): boolean {
  const roles = new Set(rows.map(({ role }) => role));
  return roles.has('starter') && roles.has('flour') && !roles.has('salt');
}

/** A group such as "The night before" is a preferment when a later starter row is made from it. */
function identifyPreferments(groups: readonly RowGroup[]): RowGroup[] {
  return groups.map((group, index) => {
    if (group.kind === 'preferment' || group.rows.length < 2) return group;
    const reference = listRows(groups.slice(index + 1)).find(
      (row) => hasOwnHydration(row.role) && (isWholeBuild(row, group) || isStarterFeeding(group)),
    );
    return reference ? { ...group, kind: 'preferment', title: reference.name } : group;
  });
}

function refersToBuild(row: ParsedRow, build: RowGroup): boolean {
  const hasSameName = findBuildWord(row.name) === findBuildWord(build.title);
  if (build.kind === 'soaker') return hasSameName && !row.entry;
  if (build.kind !== 'preferment' || !hasOwnHydration(row.role)) return false;
  // A starter beside a yeasted poolish is an ingredient of its own.
  return (
    hasSameName || row.role === 'preferment' || build.rows.some(({ role }) => role === 'starter')
  );
}

function findBuild(
  row: ParsedRow,
  group: RowGroup,
  groups: readonly RowGroup[],
): RowGroup | undefined {
  const candidates = groups.filter((build) => build !== group && refersToBuild(row, build));
  const wholeBuild = candidates.find((build) => isWholeBuild(row, build));
  // Any other starter inside a preferment is its seed.
  if (wholeBuild || group.kind === 'preferment') return wholeBuild;
  return (
    candidates.findLast(({ title }) => findBuildWord(title) === findBuildWord(row.name)) ??
    candidates.at(-1)
  );
}

function scaleRows(rows: readonly ParsedRow[], totalGrams: number): ParsedRow[] {
  const factor = totalGrams / sumGrams(rows);
  return rows.map((row) => ({
    ...row,
    grams: roundGrams(row.grams * factor),
    reason: 'scaledBuild',
  }));
}

/** When the dough takes only part of a build, the build is scaled down to that part. */
export function removeBuildReferences(writtenGroups: readonly RowGroup[]): RowGroup[] {
  const groups = identifyPreferments(writtenGroups);
  const referenceByBuild = new Map<RowGroup, ParsedRow>();

  function resolveRow(row: ParsedRow, group: RowGroup): ParsedRow[] {
    const build = findBuild(row, group, groups);
    if (!build) return [row];
    const isMoreThanBuilt = row.grams > sumGrams(build.rows) && !isWholeBuild(row, build);
    if (isMoreThanBuilt || referenceByBuild.has(build)) {
      return [markForReview(row, 'possibleRepeat')];
    }
    referenceByBuild.set(build, row);
    return [];
  }

  return groups
    .map((group) => ({ group, rows: group.rows.flatMap((row) => resolveRow(row, group)) }))
    .map(({ group, rows }) => {
      const reference = referenceByBuild.get(group);
      const isPartlyUsed = reference !== undefined && !isWholeBuild(reference, group);
      return { ...group, rows: isPartlyUsed ? scaleRows(rows, reference.grams) : rows };
    });
}
