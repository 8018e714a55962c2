import { useState, type ReactElement } from 'react';
import { Card, Chips, Text } from '@/ui';

export const WORKOUT_HELP = {
  Garmin: 'Open the activity at connect.garmin.com, press the gear and choose Export File. Upload the zip as it is.',
  Wahoo: 'Open the workout in the Wahoo app, press the share or ••• button and choose the .fit file.',
  Polar: 'Open the session at flow.polar.com, press Export at the foot of the page and choose FIT or TCX.',
  Suunto: 'Open the workout in the Suunto app, press ••• and choose to download the FIT file.',
  Coros: 'Open the activity in the COROS app, press •••, choose Export Data and then FIT.',
  Strava: 'Open the activity at strava.com, press ••• and choose Export Original. The phone app has no such export.',
};

export const ARCHIVE_HELP = {
  Garmin: 'At garmin.com/account, open Data Management and request an export. Garmin mails you a link to the zip.',
  Strava: 'At strava.com, open Settings, My Account, and request your archive under Download your account.',
  Others: 'Put your FIT, GPX or TCX files into one zip. Folders and unrelated files do no harm.',
};

/** Where a maker keeps its export, one maker at a time. */
export function ExportHelp({ title, help }: { title: string; help: Record<string, string> }): ReactElement {
  const [maker, setMaker] = useState('Garmin');
  const options = Object.keys(help).map((name) => ({ value: name, label: name }));
  return (
    <Card title={title}>
      <Chips label="Maker" options={options} value={maker} onChange={setMaker} />
      <Text>{help[maker]}</Text>
    </Card>
  );
}
