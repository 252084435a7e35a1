import type { StarterLog } from '@/lib/starter/starter';

import type { TimeInput } from '../timeInput';

export interface LogFormProps {
  starterId: string;
  /** Undefined for a new entry. */
  editedLog: StarterLog | undefined;
  /** The starter's other entries since the oldest of `days`, oldest first. */
  otherLogs: StarterLog[];
  /** The days that the entry can be dated to. */
  days: number[];
  initialTime: TimeInput;
}
