import type { ReactElement } from 'react';
import { Button, counted, Note, Row } from '@/ui';
import { useActions, type Message } from './actions';

/** For admins, on a post or a reply with open reports. */
export function ReportsNote({ message, reports }: { message: Message; reports: string[] }): ReactElement {
  const { change, dismissReports } = useActions(message);
  const reasons = reports.filter(Boolean).map((reason) => `“${reason}”`);
  return (
    <Note
      hue="red"
      icon="flag-outline"
      text={[`Reported by ${counted(reports.length, 'member')}`, ...reasons].join('\n')}
    >
      <Row wrap gap="s">
        <Button hue="red" label="Hide" onPress={() => change({ hidden: true })} />
        <Button kind="plain" hue="red" label="Dismiss" onPress={dismissReports} />
      </Row>
    </Note>
  );
}
