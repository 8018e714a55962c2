import { uploadKeyApi } from '@club/core/contract/upload-key';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClub, useToday, useWallTime } from '@/account';
import { useApi, useRead, useWrite } from '@/api';
import { copyText } from '@/platform/clipboard';
import {
  Button,
  Card,
  confirm,
  DetailScreen,
  dotted,
  EmptyState,
  formatDay,
  IconButton,
  IconTile,
  ListRow,
  Loaded,
  Note,
  RADIUS,
  Row,
  SPACE,
  Stack,
  Text,
  toast,
  useTheme,
} from '@/ui';

function Copyable({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="caption">{label}</Text>
      <Row gap="xs" style={[styles.well, { backgroundColor: useTheme().inset }]}>
        <Stack grow>
          <Text selectable>{text}</Text>
        </Stack>
        <IconButton
          icon="copy-outline"
          label={`Copy ${label.toLowerCase()}`}
          onPress={() => copyText(text).then(() => toast('Copied'))}
        />
      </Row>
    </Stack>
  );
}

function HowToUse({ token }: { token: string | null }): ReactElement {
  const [address, club] = [`${useApi().serverUrl}/media`, useClub()];
  const command = `curl -H "Authorization: Bearer ${token ?? 'YOUR_KEY'}" -F kind=workout -F clubId=${club.id} -F file=@ride.fit ${address}`;
  return (
    <Card title="How to use it">
      <Text tone="muted">
        A shortcut or script posts a form with the fields kind, clubId and, last, the file. With this clubId the session
        is shared with {club.name}.
      </Text>
      <Copyable label="Command" text={command} />
    </Card>
  );
}

export function UploadKeyScreen(): ReactElement {
  const [today, wallTime] = [useToday(), useWallTime()];
  const current = useRead(uploadKeyApi.read, {});
  const [make, revoke] = [useWrite(uploadKeyApi.make), useWrite(uploadKeyApi.revoke)];
  const [token, setToken] = useState<string | null>(null);
  const dayOf = (instant: string): string => formatDay(wallTime(instant).slice(0, 10), today);

  const makeKey = async (): Promise<void> => setToken((await make({})).token);
  async function revokeKey(): Promise<void> {
    const message = 'Whatever uses it stops uploading. Your sessions stay.';
    if (!(await confirm({ title: 'Revoke this key?', message, action: 'Revoke', destructive: true }))) return;
    await revoke({});
    setToken(null);
  }

  return (
    <DetailScreen narrow title="Upload key">
      {token && (
        <Card>
          <Copyable label="Your key" text={token} />
          <Note
            hue="amber"
            text="Copy it now: it is shown only once. Anyone who has it can add workouts in your name."
          />
        </Card>
      )}
      <Loaded query={current}>
        {({ key }) => (
          <>
            <Card>
              {key ? (
                <>
                  <ListRow
                    leading={<IconTile icon="key-outline" hue="green" />}
                    title="Your key is active"
                    meta={dotted(
                      `Made: ${dayOf(key.createdAt)}`,
                      key.lastUsedAt !== key.createdAt && `Last used: ${dayOf(key.lastUsedAt)}`,
                      'Ends after 90 days without use',
                    )}
                  />
                  <Button hue="red" label="Revoke key" onPress={revokeKey} />
                </>
              ) : (
                <EmptyState
                  icon="key-outline"
                  title="Let your files come by themselves"
                  message="A phone shortcut or a script with this key can upload your workouts, and do nothing else."
                >
                  <Button kind="solid" label="Make a key" onPress={makeKey} />
                </EmptyState>
              )}
            </Card>
            {key && <HowToUse token={token} />}
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: RADIUS.control, paddingLeft: SPACE.m, paddingVertical: SPACE.xs },
});
