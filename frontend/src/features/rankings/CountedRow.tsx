import type { Metric } from '@club/core/club/rankings';
import { exclusion, rankingsApi, type CountedSession } from '@club/core/contract/rankings';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useClub, useHoldsRank, useToday } from '@/account';
import { useWrite } from '@/api';
import { dotted, formatDay, FormSheet, IconButton, RowCard, SportTile, Text, TextField, useSchemaForm } from '@/ui';
import { formatValue } from './words';

function ExclusionSheet({ session, onClose }: { session: CountedSession; onClose: () => void }): ReactElement {
  const params = { id: useClub().id, sessionId: session.id };
  const [form, exclude] = [useSchemaForm(exclusion, { reason: '' }), useWrite(rankingsApi.exclude)];
  return (
    <FormSheet
      title="Take out of the rankings"
      saveLabel="Take out"
      form={form}
      onSave={(body) => exclude({ params, body })}
      onClose={onClose}
    >
      <Text>{`${session.title} stays in the athlete’s training and in the feed, and adds to no table of this club.`}</Text>
      <TextField form={form} name="reason" label="Reason" hint="The athlete is told, and sees this reason." multiline />
    </FormSheet>
  );
}

/** A session with what it adds to a total. Admins can take it out, or count it again. */
export function CountedRow({ session, metric }: { session: CountedSession; metric: Metric }): ReactElement {
  const [navigation, club, isAdmin] = [useNavigation(), useClub(), useHoldsRank('admin')];
  const restore = useWrite(rankingsApi.restore);
  const [excluding, setExcluding] = useState(false);
  const { id, sport, title, date, byHand, assisted, shownValue, exclusionReason } = session;
  const action =
    exclusionReason === null ? (
      <IconButton icon="remove-circle-outline" label={`Take ${title} out`} onPress={() => setExcluding(true)} />
    ) : (
      <IconButton
        icon="arrow-undo-outline"
        label={`Count ${title} again`}
        onPress={() => restore({ params: { id: club.id, sessionId: id } })}
      />
    );
  return (
    <>
      <RowCard
        leading={<SportTile sport={sport} />}
        title={title}
        meta={dotted(formatDay(date, useToday()), byHand && 'By hand', assisted && 'Lift, shuttle or e-bike')}
        trailing={
          exclusionReason === null && (
            <Text variant="strong" tone={shownValue > 0 ? 'text' : 'muted'} style={{ flexShrink: 0 }}>
              {formatValue(metric, shownValue)}
            </Text>
          )
        }
        action={isAdmin && action}
        onPress={() => navigation.navigate('Session', { id })}
      >
        {exclusionReason !== null && (
          <Text variant="meta" tone="amber">{`Taken out by an admin: ${exclusionReason}`}</Text>
        )}
      </RowCard>
      {excluding && <ExclusionSheet session={session} onClose={() => setExcluding(false)} />}
    </>
  );
}
