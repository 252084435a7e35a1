import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/commands/settings';
import { listRecipes } from '@/db/repositories/recipes';
import { findGuidedRecipe } from '@/lib/learn/guidedRecipes';
import { buildStage, seedRecipe, seedRunningBake } from '@test/factories';
import { createMediaFetch } from '@test/fakes/fakeMediaServer';
import { fillField, pressButton, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices({ fetch: createMediaFetch() });
});

it('offers every term when the search has no match', async () => {
  await renderApp({ url: '/learn' });
  await fillField('Search the glossary', 'zzz');
  await pressButton('Show all terms');
  expect(screen.getByText('00 flour')).toBeOnTheScreen();
});

describe('a guided recipe', () => {
  it('is copied to the book from the suggestion in the empty state', async () => {
    const { name, ingredients, stages } = findGuidedRecipe('overnight-no-knead');
    await renderApp({ services });

    await pressButton(/^Overnight no-knead/);
    await pressButton('Add to my recipes');

    expect(screen.getByRole('button', { name: 'Start bake' })).toBeOnTheScreen();
    expect(await services.database.read(listRecipes)).toMatchObject([
      { name, ingredients, stages },
    ]);
  });

  it('links to an existing copy', async () => {
    const recipeId = await seedRecipe(services, { name: 'Brioche' });
    await renderApp({ services, url: '/guided-recipes/brioche' });
    await pressButton('Open your copy');
    expect(screen).toHavePathname(`/recipes/${recipeId}`);
  });

  it('links from a stage in Guided Bake to its lesson', async () => {
    const stages = [buildStage('Shape', 0, { lessonId: 'shape-boule' })];
    const { bakeId } = await seedRunningBake(services, { stages });
    await renderApp({ services, url: `/bakes/${bakeId}` });
    await pressButton('Watch: Shape a boule');
    expect(screen.getByText('Cup and drag')).toBeOnTheScreen();
  });
});

describe('a video', () => {
  function getPlayer() {
    return screen.getByLabelText('Coil fold').props.player;
  }

  beforeEach(() => renderApp({ services, url: '/lessons/coil-fold' }));

  it('streams from the signed URL without caching', async () => {
    act(() => getPlayer().setStatus('readyToPlay'));
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(getPlayer()).toMatchObject({
      playing: true,
      source: { uri: expect.stringContaining('coil-fold.mp4?signature=1'), useCaching: false },
    });
  });

  it('is unavailable after buffering for 10 seconds', async () => {
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText('Available when online')).toBeOnTheScreen();
  });

  it('retries with a new URL after a playback error', async () => {
    act(() => getPlayer().setStatus('error'));
    await pressButton('Retry');
    expect(getPlayer().source.uri).toContain('signature=2');
  });
});

describe('an infographic', () => {
  it('enables Zoom out after Zoom in', async () => {
    await renderApp({ services, url: '/lessons/poke-test' });
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
    await pressButton('Zoom in');
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  });

  it('has a text alternative in the selected temperature unit', async () => {
    await updateSettings(services, { tempUnit: 'F' });
    await renderApp({ services, url: '/lessons/starter-cycle' });
    await pressButton('Read as text');
    expect(screen.getByText(/feeding at 75\s°F/)).toBeOnTheScreen();
  });
});
