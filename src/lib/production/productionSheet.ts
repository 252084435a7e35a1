export interface OrderLine {
  /** Unique within its sheet. */
  id: string;
  recipeId: string;
  /** Identifies the line after its recipe has been deleted. */
  recipeName: string;
  pieceCount: number;
  pieceGrams: number;
}

export interface ProductionSheet {
  id: string;
  name: string;
  lossPct: number;
  mixerCapacityGrams?: number;
  lines: OrderLine[];
  createdAt: number;
  updatedAt: number;
}
