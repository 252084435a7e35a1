// The read model of the recipe list.
import { and, desc, eq, max, sql } from 'drizzle-orm';

import type { Category } from '@/lib/recipe';
import { getSearchTerms } from '@/lib/search';

import type { Transaction } from '../database';
import { omitNulls } from '../rows';
import { bakes } from '../schema/bakes';
import { recipes } from '../schema/recipes';

export interface RecipeSummary {
  id: string;
  name: string;
  category: Category;
  hydrationPct?: number;
  totalDurationMin: number;
  averageRating?: number;
  lastBakedAt?: number;
}

export interface RecipeFilter {
  query: string;
  category?: Category;
}

export interface RecipeSearchResult {
  summaries: RecipeSummary[];
  /** The number of recipes in the book, regardless of the filter. */
  totalCount: number;
}

/** Returns up to `limit` matches, most recently baked or edited first. */
export async function searchRecipeSummaries(
  tx: Transaction,
  { query, category }: RecipeFilter,
  limit: number,
): Promise<RecipeSearchResult> {
  const lastBakedAt = max(bakes.finishedAt);
  const termConditions = getSearchTerms(query).map(
    (term) => sql`instr(${recipes.searchText}, ${term}) > 0`,
  );
  const rows = await tx
    .select({
      id: recipes.id,
      name: recipes.name,
      category: recipes.category,
      hydrationPct: recipes.hydrationPct,
      totalDurationMin: recipes.totalDurationMin,
      averageRating: sql<number | null>`avg(${bakes.rating})`,
      lastBakedAt,
    })
    .from(recipes)
    .leftJoin(bakes, eq(bakes.recipeId, recipes.id))
    .where(and(category && eq(recipes.category, category), ...termConditions))
    .groupBy(recipes.id)
    .orderBy(desc(sql`max(${recipes.updatedAt}, coalesce(${lastBakedAt}, 0))`), recipes.searchText)
    .limit(limit);
  return { summaries: rows.map(omitNulls), totalCount: await tx.$count(recipes) };
}
