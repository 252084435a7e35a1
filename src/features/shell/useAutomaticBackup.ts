import { useEffect, useEffectEvent } from 'react';

import { backUpIfChanged } from '@/commands/account/backup';
import { deleteOrphanedToken } from '@/commands/account/session';
import { useReportBackup } from '@/components/useReportBackup';
import { useAccount } from '@/state/account';
import { useServices } from '@/state/services';
import { useAppStateChange } from '@/state/useAppStateChange';
import { useRunCommand } from '@/state/useRunCommand';

/** Backs up at launch and on leaving the app, if anything has changed. */
export function useAutomaticBackup(): void {
  const services = useServices();
  const { data: account, isSuccess: isAccountLoaded } = useAccount();
  const runCommand = useRunCommand();
  const reportBackup = useReportBackup();

  async function runBackup(): Promise<void> {
    if (account?.email === undefined) return;
    const { value: result } = await runCommand(backUpIfChanged);
    if (result) reportBackup(result, 'automatic');
  }

  const handleLaunch = useEffectEvent(() => {
    deleteOrphanedToken(services).catch(console.warn);
    void runBackup();
  });

  useEffect(() => {
    if (isAccountLoaded) handleLaunch();
  }, [isAccountLoaded]);
  useAppStateChange({ onBackground: runBackup });
}
