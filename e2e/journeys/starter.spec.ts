import { expect, test } from '../support/fixtures';

const DRAG_STEP_COUNT = 12;

/** Drags one finger between two positions, each given as fractions of the element's size. */
async function dragFinger(locator, start, end) {
  const box = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    const x = box.x + box.width * (start.x + (end.x - start.x) * progress);
    const y = box.y + box.height * (start.y + (end.y - start.y) * progress);
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('creates, feeds and measures a starter, and reads its graph by dragging', async ({ app }) => {
  const graph = app.getControl('img', /^Rise graph/);

  await test.step('create a starter', async () => {
    await app.launch('/starter');
    await app.pressButton('Create starter');
    await app.fillField('Name', 'Rye mother');
    await app.selectOption('Not yet');
    await app.selectOption('Rye');
    await app.pressButton('Save');
    // The banner under the dialog has a button with the same name.
    await expect(app.getText('Hear when your dough needs you')).toBeVisible();
    await app.pressButton('Allow alerts');
    await expect(app.getText('Ready for its first feeding')).toBeVisible();
  });

  await test.step('feed it', async () => {
    await app.pressButton('Log feeding');
    await app.selectOption('1:1:1');
    await app.fillField('Height in jar', '40');
    await app.pressButton('Save feeding');
    await expect(app.getText('Rough guess')).toBeVisible();
  });

  await test.step('measure it three times', async () => {
    for (const [heightMm, expectedPct] of [
      [56, 40],
      [100, 150],
      [80, 100],
    ]) {
      await app.advanceMinutes(180);
      await app.pressButton('Log rise');
      await app.fillField('Risen to', String(heightMm));
      await app.pressButton('Save rise');
      await expect(app.getControl('button', new RegExp(`^Risen ${expectedPct}%`))).toBeVisible();
    }
    await expect(app.getText('Past its peak')).toBeVisible();
  });

  await test.step('drag across the graph', async () => {
    await dragFinger(graph, { x: 0.9, y: 0.5 }, { x: 0.36, y: 0.5 });
    await expect(app.getText(/^40% at 1:/)).toBeVisible();
    await dragFinger(graph, { x: 0.2, y: 0.5 }, { x: 0.57, y: 0.5 });
    await expect(app.getText(/^150% at 4:/)).toBeVisible();
  });

  await test.step('scroll the screen from the graph without changing the selection', async () => {
    const initialY = (await graph.boundingBox()).y;
    await dragFinger(graph, { x: 0.8, y: 0.9 }, { x: 0.8, y: 0.1 });
    await expect.poll(async () => (await graph.boundingBox()).y).toBeLessThan(initialY - 50);
    await expect(app.getText(/^150% at 4:/)).toBeVisible();
  });

  await test.step('change the next feeding, which clears its copied height', async () => {
    await app.pressButton('Log feeding');
    await expect(app.getField('Height in jar')).toHaveValue('40');
    await app.fillField('Flour', '100');
    await expect(app.getField('Height in jar')).toHaveValue('');
  });
});
