import { screen } from '@testing-library/react-native';

import { listRecipes } from '@/db/repositories/recipes';
import { BULK_STAGE, seedRecipe } from '@test/factories';
import { LEVAIN_RECIPE_TEXT } from '@test/fixtures/levainRecipeText';
import { fillField, pressButton, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openPasteScreen() {
  await pressButton('Add a recipe');
  await pressButton(/^Paste a recipe/);
}

async function pasteFromClipboard(text) {
  services.documents.clipboardText = text;
  await pressButton('Paste from clipboard');
}

describe('the paste screen', () => {
  beforeEach(() => renderApp({ services, url: '/recipes/paste' }));

  it('parses typed text', async () => {
    await fillField('Recipe text', '500 g flour\n350 g water');
    await pressButton('Read recipe');
    expect(screen.getByLabelText('Hydration: 70%')).toBeOnTheScreen();
  });

  it('asks for text when the field is empty', async () => {
    await pressButton('Read recipe');
    expect(screen.getByText('Paste or type a recipe first')).toBeOnTheScreen();
  });

  it('explains a clipboard that cannot be read', async () => {
    services.documents.readClipboardText = () => Promise.reject(new Error('Permission denied'));
    await pressButton('Paste from clipboard');
    expect(screen.getByText(/There is no text to paste/)).toBeOnTheScreen();
  });

  it('refuses text over 50,000 characters', async () => {
    await pasteFromClipboard('a'.repeat(50_001));
    expect(screen.getByText(/more than 50,000 characters/)).toBeOnTheScreen();
  });

  it('leaves text without ingredients in the field', async () => {
    await pasteFromClipboard('See you on Saturday');
    expect(screen.getByText(/We found no ingredients/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('See you on Saturday');
  });

  it('appends the clipboard to typed text', async () => {
    await fillField('Recipe text', 'Tin loaf');
    await pasteFromClipboard('500 g flour');
    expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('Tin loaf\n500 g flour');
  });
});

describe('a pasted draft', () => {
  beforeEach(async () => {
    await renderApp({ services, url: '/recipes/paste' });
    await pasteFromClipboard(LEVAIN_RECIPE_TEXT);
  });

  it('quotes the source of each estimate', () => {
    expect(screen.getByText('“300-310 g water”')).toBeOnTheScreen();
    expect(screen.getByText('“Chill for 12-16 hours.”')).toBeOnTheScreen();
  });

  it('removes the mark of a confirmed estimate', async () => {
    await pressButton('Water looks right');
    expect(screen.queryByText('“300-310 g water”')).toBeNull();
    expect(screen.getByText(/^1 guess is marked below/)).toBeOnTheScreen();
  });

  it('shows the unparsed lines', () => {
    expect(screen.getByText('Rice flour, for dusting')).toBeOnTheScreen();
  });

  it('saves the unparsed lines and the sources of estimates as a note', async () => {
    await pressButton('Save');
    expect(
      screen.getByText(/pasted text:\s+Rice flour, for dusting[^]+300-310 g water/),
    ).toBeOnTheScreen();
  });

  it('saves the stages with default titles', async () => {
    await pressButton('Save');
    const [{ stages }] = await services.database.read(listRecipes);
    expect(stages.map((stage) => stage.title)).toEqual([
      'Levain',
      'Mixing',
      'Bulk rise',
      'Shaping',
      'Cold rest',
      'Baking',
    ]);
  });

  it('asks before closing, even when it is untouched', async () => {
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function shareRecipe(label, query = '') {
    const recipeId = await seedRecipe(services, { stages: [BULK_STAGE] });
    await renderApp({ services, url: `/recipes/${recipeId}${query}` });
    await pressButton('More options');
    await pressButton(label);
    return services.documents.shared[0];
  }

  it('shares text at the current scale', async () => {
    expect((await shareRecipe('Share as text', '?scale=2')).text).toContain('- 2000 g Flour');
  });

  it('shares a PDF at the current scale', async () => {
    expect(await shareRecipe('Share as PDF', '?scale=2')).toEqual({
      fileName: 'White loaf.pdf',
      html: expect.stringContaining('2,000'),
    });
  });

  it('pastes shared text back with nothing to review', async () => {
    const { text } = await shareRecipe('Share as text');
    await pressButton('Back');
    await openPasteScreen();
    await pasteFromClipboard(text);
    expect(screen.getByText('Ready to save')).toBeOnTheScreen();
  });
});
