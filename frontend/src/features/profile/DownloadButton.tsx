import { accountApi } from '@club/core/contract/account';
import type { ReactElement } from 'react';
import { useDownload } from '@/api';
import { Button } from '@/ui';

export function DownloadButton(): ReactElement {
  const download = useDownload(accountApi.download);
  return (
    <Button icon="download-outline" label="Download all my data" onPress={() => download({}, 'my-training-data.zip')} />
  );
}
