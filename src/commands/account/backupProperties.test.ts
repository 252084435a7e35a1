// Random edits, deletions and backups on two phones whose clocks differ.
import * as fc from 'fast-check';

import { readSnapshot } from '@/db/repositories/snapshot';
import { MS_PER_HOUR } from '@/lib/time';
import { NOW } from '@test/clock';
import { seedRecipe } from '@test/factories';
import { createFakeAccountServer } from '@test/fakes/fakeAccountServer';

import { deleteNote, saveNote } from '../notes';
import { deleteRecipe, updateRecipe } from '../recipes';
import { backUpNow } from './backup';

/** Not a whole number of seconds, like the time between two real actions. */
const STEP_DURATION_MS = 60_007;

/** Every saved version has a unique marker. A conflict copy keeps it, under another id. */
function getVersion({ id, recipeId, yieldNote, text }) {
  return { id, recipeId, marker: yieldNote ?? text };
}

function listVersions({ recipes, notes }) {
  return [...recipes, ...notes].map(getVersion);
}

const ACTIONS = {
  async create({ phone, record, marker, history }) {
    const recipeId = record?.recipeId;
    const id = recipeId
      ? await saveNote(phone, { recipeId, text: marker })
      : await seedRecipe(phone, { yieldNote: marker });
    history.saved.push({ id, recipeId, marker });
  },
  async edit({ phone, record, marker, history }) {
    if (!record) return;
    if (record.recipeId) await saveNote(phone, { ...record, text: marker });
    else await updateRecipe(phone, record.id, { ...record, yieldNote: marker });
    history.superseded.push(getVersion(record));
    history.saved.push({ ...getVersion(record), marker });
  },
  async delete({ phone, record, history }) {
    if (!record) return;
    if (record.recipeId) await deleteNote(phone, record.id);
    else await deleteRecipe(phone, record.id);
    history.superseded.push(getVersion(record));
    history.deletedIds.add(record.id);
  },
  backUp: ({ phone }) => backUpNow(phone),
  async backUpWithoutResponse({ phone, server }) {
    server.overrides['POST /backup'] = async (_, handleNormally) => {
      const response = await handleNormally();
      if (response.ok) throw new TypeError('Network request failed');
      return response;
    };
    await backUpNow(phone);
    server.overrides = {};
  },
};

const scenarioArbitrary = fc.record({
  clockSkewHr: fc.integer({ min: -5, max: 5 }),
  steps: fc.array(
    fc.record({
      phoneIndex: fc.nat(1),
      actionName: fc.constantFrom(...Object.keys(ACTIONS)),
      recordIndex: fc.nat(5),
    }),
    { maxLength: 30, size: 'max' },
  ),
});

async function synchronizePhones([first, second]) {
  for (const phone of [first, second, first]) await backUpNow(phone);
}

/** Both phones start with one recipe and its note, and synchronize after the last step. */
async function runScenario({ clockSkewHr, steps }) {
  jest.setSystemTime(NOW);
  const server = createFakeAccountServer();
  const phones = [await server.createSignedInPhone(), await server.createSignedInPhone()];
  let idCount = 0;
  for (const phone of phones) phone.createId = () => `id-${(idCount += 1)}`;
  const recipeId = await seedRecipe(phones[0], { yieldNote: 'initial recipe' });
  await saveNote(phones[0], { recipeId, text: 'initial note' });
  await synchronizePhones(phones);

  const saved = listVersions(await phones[0].database.read(readSnapshot));
  const history = { saved, superseded: [], deletedIds: new Set() };
  for (const [stepIndex, { phoneIndex, actionName, recordIndex }] of steps.entries()) {
    const clockSkewMs = phoneIndex * clockSkewHr * MS_PER_HOUR;
    jest.setSystemTime(NOW + (stepIndex + 1) * STEP_DURATION_MS + clockSkewMs);
    const phone = phones[phoneIndex];
    const { recipes, notes } = await phone.database.read(readSnapshot);
    const records = [...recipes, ...notes];
    const record = records[recordIndex % records.length];
    await ACTIONS[actionName]({ server, phone, record, marker: `step ${stepIndex}`, history });
  }

  await synchronizePhones(phones);
  const snapshots = await Promise.all(phones.map((phone) => phone.database.read(readSnapshot)));
  return { ...history, snapshots, finalVersions: listVersions(snapshots[0]) };
}

// The fixed seed gives every test the same scenarios, so each one runs only once.
const resultsByScenario = new Map();

function assertForEveryScenario(assertResult) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const key = JSON.stringify(scenario);
    if (!resultsByScenario.has(key)) resultsByScenario.set(key, await runScenario(scenario));
    assertResult(resultsByScenario.get(key));
  });
  return fc.assert(property, { numRuns: 40 });
}

function listUndeletedVersions({ saved, deletedIds }) {
  return saved.filter(({ id, recipeId }) => !deletedIds.has(id) && !deletedIds.has(recipeId));
}

it('converges to the same data on both phones', () =>
  assertForEveryScenario(({ snapshots }) => {
    expect(snapshots[0]).toEqual(snapshots[1]);
  }));

it('keeps every record that neither phone deleted', () =>
  assertForEveryScenario((result) => {
    const expectedIds = listUndeletedVersions(result).map(({ id }) => id);
    expect(result.finalVersions.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  }));

it('keeps every recipe version that neither phone edited or deleted', () =>
  assertForEveryScenario((result) => {
    const expectedMarkers = listUndeletedVersions(result)
      .filter(({ recipeId }) => recipeId === undefined)
      .map(({ marker }) => marker)
      .filter((marker) => !result.superseded.some((version) => version.marker === marker));
    expect(result.finalVersions.map(({ marker }) => marker)).toEqual(
      expect.arrayContaining(expectedMarkers),
    );
  }));

it('never returns a record to a version that was edited or deleted', () =>
  assertForEveryScenario(({ finalVersions, superseded }) => {
    for (const version of superseded) expect(finalVersions).not.toContainEqual(version);
  }));
