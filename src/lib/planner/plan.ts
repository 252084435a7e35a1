export interface Plan {
  id: string;
  recipeId: string;
  scaleFactor: number;
  startAt: number;
  doughTempC?: number;
  /** The planned durations by stage id. */
  stageDurationsMin: Record<string, number>;
  updatedAt: number;
}
