import { addDays } from '@club/core/calendar/days';
import { accountApi, DELETION_GRACE_DAYS } from '@club/core/contract/account';
import type { ReactElement } from 'react';
import { useMe, useSignOut, useWallTime } from '@/account';
import { useWrite } from '@/api';
import { Button, EmptyState, formatDate, Screen } from '@/ui';
import { DownloadButton } from './DownloadButton';

/** All that someone sees who signs in after asking to be deleted. */
export function DeletionPending(): ReactElement {
  const [cancel, signOut] = [useWrite(accountApi.cancelDeletion), useSignOut()];
  const askedOn = useWallTime()(useMe().deletionRequestedAt ?? 0).slice(0, 10);
  const goesOn = addDays(askedOn, DELETION_GRACE_DAYS);
  return (
    <Screen narrow>
      <EmptyState
        icon="trash-outline"
        hue="red"
        title="This account is about to be deleted"
        message={`You asked for that on ${formatDate(askedOn)}. Everything is removed on ${formatDate(goesOn)}, unless you keep it.`}
      />
      <Button kind="solid" label="Keep my account" onPress={() => cancel({})} />
      <DownloadButton />
      <Button kind="plain" label="Sign out" onPress={() => signOut()} />
    </Screen>
  );
}
