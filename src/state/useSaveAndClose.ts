import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { goBack } from '@/ui/screen/goBack';

import { useRunCommand } from './useRunCommand';

interface SaveAndClose {
  /** Runs a command, and closes the form if it succeeds. After a failure the form keeps its input. */
  saveAndClose: ReturnType<typeof useRunCommand>;
  /** Disables the guard, for a form that navigates elsewhere after saving. */
  markSaved: () => void;
}

/** Guards a form's unsaved changes until a command has stored them. */
export function useSaveAndClose(hasUnsavedChanges: boolean): SaveAndClose {
  const runCommand = useRunCommand();
  const markSaved = useDiscardGuard(hasUnsavedChanges);

  return {
    markSaved,
    saveAndClose: async (command, ...args) => {
      const result = await runCommand(command, ...args);
      if (result.isSuccess) {
        markSaved();
        goBack();
      }
      return result;
    },
  };
}
