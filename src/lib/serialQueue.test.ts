import { createSerialQueue } from './serialQueue';

it('starts a task only after the previous one has finished', async () => {
  const enqueue = createSerialQueue();
  const finishedTasks = [];
  enqueue(() =>
    new Promise((resolve) => setTimeout(resolve, 100)).then(() => finishedTasks.push('slow')),
  );
  enqueue(async () => finishedTasks.push('fast'));
  await jest.runAllTimersAsync();
  expect(finishedTasks).toEqual(['slow', 'fast']);
});

it('continues after a task rejects', async () => {
  const enqueue = createSerialQueue();
  await expect(enqueue(() => Promise.reject(new Error('Task failed')))).rejects.toThrow(
    'Task failed',
  );
  await expect(enqueue(async () => 'result')).resolves.toBe('result');
});
