import { competitionsApi, type Competition } from '@club/core/contract/competitions';
import type { ReactElement } from 'react';
import { useWrite } from '@/api';
import { Button, confirm, useGoBack } from '@/ui';
import { useIsAdminOf } from './hooks';
import { ApproveButton } from './RaceCard';

/** Approving, cancelling and deleting, for those who may. */
export function RaceActions({ race }: { race: Competition }): ReactElement | null {
  const [update, remove] = [useWrite(competitionsApi.update), useWrite(competitionsApi.remove, { refresh: false })];
  const [params, admin, goBack] = [{ id: race.id }, useIsAdminOf(race), useGoBack()];

  async function removeAs(action: string): Promise<void> {
    if (
      !(await confirm({
        title: `${action} ${race.name}?`,
        message: 'This cannot be undone.',
        action,
        destructive: true,
      }))
    )
      return;
    await remove({ params });
    goBack();
  }

  async function cancel(): Promise<void> {
    const question = {
      title: `Cancel ${race.name}?`,
      message: 'Everyone on the start list is told.',
      destructive: true,
    };
    if (await confirm({ ...question, action: 'Cancel it', cancel: 'Keep it' }))
      await update({ params, body: { cancelled: true } });
  }

  if (race.status === 'proposed') {
    const action = admin ? 'Decline' : 'Withdraw';
    return (
      <>
        {admin && <ApproveButton race={race} />}
        <Button hue="red" label={action} onPress={() => removeAs(action)} />
      </>
    );
  }
  if (!admin || race.resultCount > 0) return null;
  if (race.status === 'scheduled') return <Button kind="plain" hue="red" label="Cancel competition" onPress={cancel} />;
  return (
    <>
      <Button label="Put it back on" onPress={() => update({ params, body: { cancelled: false } })} />
      <Button kind="plain" hue="red" label="Delete" onPress={() => removeAs('Delete')} />
    </>
  );
}
