import { listActiveBakes } from '@/db/repositories/bakes';
import { findProductionSheet, listProductionSheets } from '@/db/repositories/productionSheets';
import { findRecipe, listRecipes } from '@/db/repositories/recipes';
import type { Bake } from '@/lib/bake';
import { calculateProduction, type Production } from '@/lib/production/production';
import type { OrderLine, ProductionSheet } from '@/lib/production/productionSheet';

import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export interface ProductionDetail {
  sheet: ProductionSheet;
  production: Production;
  activeBakes: Bake[];
}

export interface OrderDetail {
  line: OrderLine;
  lineIndex: number;
  recipe: { id: string; name: string; isDeleted: boolean };
}

export function useProductionSheets(): DatabaseQuery<ProductionSheet[]> {
  return useDatabaseQuery(['productionSheets'], listProductionSheets);
}

export function useProductionDetail(sheetId: string): DatabaseQuery<ProductionDetail> {
  return useDatabaseQuery(['productionDetail', sheetId], async (tx) => {
    const sheet = await findProductionSheet(tx, sheetId);
    if (!sheet) return undefined;
    const recipeIds = sheet.lines.map((line) => line.recipeId);
    return {
      sheet,
      production: calculateProduction(sheet, await listRecipes(tx, recipeIds)),
      activeBakes: await listActiveBakes(tx),
    };
  });
}

export function useOrderDetail(sheetId: string, lineId: string): DatabaseQuery<OrderDetail> {
  return useDatabaseQuery(['orderDetail', sheetId, lineId], async (tx) => {
    const lines = (await findProductionSheet(tx, sheetId))?.lines ?? [];
    const line = lines.find(({ id }) => id === lineId);
    if (!line) return undefined;
    const recipe = await findRecipe(tx, line.recipeId);
    return {
      line,
      lineIndex: lines.indexOf(line),
      recipe: { id: line.recipeId, name: recipe?.name ?? line.recipeName, isDeleted: !recipe },
    };
  });
}
