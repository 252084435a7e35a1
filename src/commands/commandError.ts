import type { MessageKey } from '@/i18n/i18n';

/** An expected refusal. `messageKey` is what the baker reads; `message` is for developers. */
export class CommandError extends Error {
  readonly messageKey: MessageKey;

  constructor(messageKey: MessageKey, message: string) {
    super(message);
    this.messageKey = messageKey;
  }
}

export function requireRecord<Value>(record: Value | undefined, id: string): Value {
  if (record === undefined) {
    throw new CommandError('common.recordDeleted', `No record has id ${id}`);
  }
  return record;
}
