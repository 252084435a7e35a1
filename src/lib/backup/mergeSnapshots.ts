// Works out how a phone's data must change to take in a backup or an export file.
import { appendNameSuffix, type Recipe } from '../recipe';
import { recipeContentSchema } from '../recipeSchema';
import {
  calculateVersionTime,
  COLLECTION_NAMES,
  type Collections,
  type DeletedRecord,
  getVersionKey,
  type Snapshot,
  type VersionedRecord,
} from './snapshot';

export interface MergeOptions {
  /** Whether the other side already had this version, so that its newer one descends from it. */
  isVersionShared: (versionKey: string, side: 'local' | 'incoming') => boolean;
  /** Appended to the name of the older version of a recipe that changed on both sides. */
  conflictSuffix: string;
  /** Ignores deletions, and stamps each restored record with this time so that it outlives its deletion. */
  restoreDeletedAt?: number;
}

export interface MergeChanges {
  upserts: Collections;
  removedIds: string[];
  /** Replaces the phone's list. */
  deletedRecords: DeletedRecord[];
  conflictCount: number;
}

function mapById<Value extends { id: string }>(records: readonly Value[]): Map<string, Value> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Parsing drops ids and timestamps, and puts the properties in one order. */
function hasSameContent(first: Recipe, second: Recipe): boolean {
  return (
    JSON.stringify(recipeContentSchema.parse(first)) ===
    JSON.stringify(recipeContentSchema.parse(second))
  );
}

/** A copy's id derives from its version, so merging again makes no second copy. */
function createConflictCopies(
  local: Snapshot,
  incoming: Snapshot,
  options: MergeOptions,
): Recipe[] {
  const localRecipes = mapById(local.recipes);
  return incoming.recipes.flatMap((incomingRecipe) => {
    const localRecipe = localRecipes.get(incomingRecipe.id);
    if (!localRecipe || localRecipe.updatedAt === incomingRecipe.updatedAt) return [];
    const isLocalOlder = localRecipe.updatedAt < incomingRecipe.updatedAt;
    const older = isLocalOlder ? localRecipe : incomingRecipe;
    const versionKey = getVersionKey(older);
    if (
      options.isVersionShared(versionKey, isLocalOlder ? 'local' : 'incoming') ||
      hasSameContent(localRecipe, incomingRecipe)
    ) {
      return [];
    }
    return [
      { ...older, id: versionKey, name: appendNameSuffix(older.name, options.conflictSuffix) },
    ];
  });
}

/** Keeps the newer version of each record, unless it or its parent has been deleted since. */
function mergeCollections(
  local: Collections,
  incoming: Collections,
  deletions: Map<string, DeletedRecord>,
  restoreDeletedAt: number | undefined,
): Collections {
  function mergeRecords<Value extends VersionedRecord>(
    localRecords: Value[],
    incomingRecords: Value[],
  ): Value[] {
    // The sort is stable and a later map entry wins, so a tie keeps the local record.
    const newestById = mapById(
      [...incomingRecords, ...localRecords].sort(
        (first, second) => first.updatedAt - second.updatedAt,
      ),
    );
    return [...newestById.values()].flatMap((record) => {
      const deletedAt = deletions.get(record.id)?.deletedAt;
      if (deletedAt === undefined || deletedAt < record.updatedAt) return [record];
      return restoreDeletedAt === undefined
        ? []
        : [{ ...record, updatedAt: calculateVersionTime(deletedAt, restoreDeletedAt) }];
    });
  }

  const recipes = mergeRecords(local.recipes, incoming.recipes);
  const starters = mergeRecords(local.starters, incoming.starters);
  const parentIds = new Set<string | undefined>([...recipes, ...starters].map(({ id }) => id));
  return {
    recipes,
    starters,
    notes: mergeRecords(local.notes, incoming.notes).filter((note) => parentIds.has(note.recipeId)),
    bakes: mergeRecords(local.bakes, incoming.bakes).filter((bake) => parentIds.has(bake.recipeId)),
    plans: mergeRecords(local.plans, incoming.plans).filter((plan) => parentIds.has(plan.recipeId)),
    starterLogs: mergeRecords(local.starterLogs, incoming.starterLogs).filter((log) =>
      parentIds.has(log.starterId),
    ),
    productionSheets: mergeRecords(local.productionSheets, incoming.productionSheets),
  };
}

function listAllRecords(collections: Collections): VersionedRecord[] {
  return COLLECTION_NAMES.flatMap((name): VersionedRecord[] => collections[name]);
}

export function mergeSnapshots(
  local: Snapshot,
  incoming: Snapshot,
  options: MergeOptions,
): MergeChanges {
  const copies = createConflictCopies(local, incoming, options);
  const deletions = mapById(
    [...local.deletedRecords, ...incoming.deletedRecords].sort(
      (first, second) => first.deletedAt - second.deletedAt,
    ),
  );
  const merged = mergeCollections(
    local,
    { ...incoming, recipes: [...incoming.recipes, ...copies] },
    deletions,
    options.restoreDeletedAt,
  );

  const localById = mapById(listAllRecords(local));
  const mergedById = mapById(listAllRecords(merged));
  function isChanged(record: VersionedRecord): boolean {
    return localById.get(record.id) !== record;
  }

  return {
    upserts: {
      recipes: merged.recipes.filter(isChanged),
      notes: merged.notes.filter(isChanged),
      bakes: merged.bakes.filter(isChanged),
      plans: merged.plans.filter(isChanged),
      starters: merged.starters.filter(isChanged),
      starterLogs: merged.starterLogs.filter(isChanged),
      productionSheets: merged.productionSheets.filter(isChanged),
    },
    removedIds: [...localById.keys()].filter((id) => !mergedById.has(id)),
    deletedRecords: [...deletions.values()].filter(({ id }) => !mergedById.has(id)),
    conflictCount: copies.filter(({ id }) => mergedById.has(id) && !localById.has(id)).length,
  };
}
