import { AGE_GROUP_NAMES, AGE_GROUPS } from '@club/core/club/age-groups';
import { sex } from '@club/core/contract/account';
import { rankingsApi } from '@club/core/contract/rankings';
import { TRAINING_SPORTS } from '@club/core/training/sports';
import type { ReactElement } from 'react';
import { useClub } from '@/account';
import { useDownload, useWrite } from '@/api';
import { Button, Chips, Divider, Field, Row, Sheet, sportOptions, SwitchRow, type ChoiceProps } from '@/ui';
import type { Choosing } from './choice';
import { filterNames, SEX_NAMES } from './words';

const NO_FILTERS = { sport: undefined, sex: undefined, ageGroup: undefined, recordedOnly: undefined };

function Filter<T>({ all, options, ...choice }: ChoiceProps<T | undefined> & { all: string }): ReactElement {
  return (
    <Field label={choice.label}>
      <Chips {...choice} options={[{ value: undefined, label: all }, ...options]} />
    </Field>
  );
}

export function FilterSheet({
  choice,
  change,
  stayingOut,
  onClose,
}: Choosing & { stayingOut?: boolean; onClose: () => void }): ReactElement {
  const params = { id: useClub().id };
  const [download, stayOut] = [useDownload(rankingsApi.csv), useWrite(rankingsApi.stayOut)];
  return (
    <Sheet title="Filters" onClose={onClose}>
      <Filter
        label="Sport"
        all="All sports"
        options={sportOptions(TRAINING_SPORTS)}
        value={choice.sport}
        onChange={(sport) => change({ sport })}
      />
      <Filter
        label="Sex"
        all="Everyone"
        options={sex.options.map((value) => ({ value, label: SEX_NAMES[value] }))}
        value={choice.sex}
        onChange={(value) => change({ sex: value })}
      />
      <Filter
        label="Age on 31 December"
        all="All ages"
        options={AGE_GROUPS.map((value) => ({ value, label: AGE_GROUP_NAMES[value] }))}
        value={choice.ageGroup}
        onChange={(ageGroup) => change({ ageGroup })}
      />
      <SwitchRow
        label="Recorded sessions only"
        hint="Leaves out what was entered by hand"
        value={choice.recordedOnly ?? false}
        onChange={(recordedOnly) => change({ recordedOnly })}
      />
      <Row wrap>
        {filterNames(choice).length > 0 && <Button label="Clear" onPress={() => change(NO_FILTERS)} />}
        <Button grow kind="solid" label="Show the table" onPress={onClose} />
      </Row>
      <Divider />
      {stayingOut !== undefined && (
        <SwitchRow
          label="Stay out of the rankings"
          hint="Nobody in this club sees you in a table, and you add to no total"
          value={stayingOut}
          onChange={(value) => stayOut({ params, body: { stayingOut: value } })}
        />
      )}
      <Button
        icon="download-outline"
        label="Export this table as CSV"
        onPress={() => download({ params, query: choice }, `rankings-${choice.metric}-${choice.period}.csv`)}
      />
    </Sheet>
  );
}
