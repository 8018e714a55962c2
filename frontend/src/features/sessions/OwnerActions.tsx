import { mediaApi } from '@club/core/contract/media';
import { sessionApi, type SessionDetail } from '@club/core/contract/session-detail';
import type { ReactElement } from 'react';
import { useDownload, useWrite } from '@/api';
import { Button, confirm, Row, toast, useGoBack } from '@/ui';

export function OwnerActions({ session: { id, fileKey, fileName, legs } }: { session: SessionDetail }): ReactElement {
  const [download, remove, goBack] = [
    useDownload(mediaApi.download),
    useWrite(sessionApi.remove, { refresh: false }),
    useGoBack(),
  ];
  const multisport = legs.length > 1;
  async function deleteIt(allLegs: boolean): Promise<void> {
    const oneLeg = multisport && !allLegs;
    const question = {
      title: oneLeg ? 'Delete this leg?' : allLegs ? `Delete all ${legs.length} legs?` : 'Delete this session?',
      message: oneLeg
        ? 'Its load and records go too. The other legs stay.'
        : 'Its load, records, comments and file go too.',
    };
    if (!(await confirm({ ...question, action: 'Delete', destructive: true }))) return;
    await remove({ params: { id }, query: { allLegs } });
    goBack();
    toast('Deleted');
  }
  return (
    <Row wrap gap="s">
      {fileKey && fileName && (
        <Button
          grow
          icon="download-outline"
          label="Download original"
          onPress={() => download({ params: { key: fileKey }, query: {} }, fileName)}
        />
      )}
      <Button
        grow
        hue="red"
        icon="trash-outline"
        label={multisport ? 'Delete this leg' : 'Delete session'}
        onPress={() => deleteIt(false)}
      />
      {multisport && (
        <Button grow hue="red" icon="trash-outline" label="Delete all legs" onPress={() => deleteIt(true)} />
      )}
    </Row>
  );
}
