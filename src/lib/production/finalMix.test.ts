import { LEVAIN_LOAF } from '@test/productionFactories';

import { listFinalMixWeights } from './finalMix';

it("lists the final dough's rows and one weight for each preferment", () => {
  expect(listFinalMixWeights(LEVAIN_LOAF)).toMatchObject([
    { name: 'Flour', grams: 490 },
    { name: 'Water', grams: 300 },
    { name: 'Levain', grams: 210 },
  ]);
});
