import { competitionsApi, type Competition } from '@club/core/contract/competitions';
import type { ReactElement } from 'react';
import { useDownload, useReadAll } from '@/api';
import { Button, Card, Loaded, Text } from '@/ui';
import { People } from '@/ui/People';
import { useIsAdminOf } from './hooks';

export function StartList({ race }: { race: Competition }): ReactElement {
  const params = { id: race.id };
  const query = useReadAll(competitionsApi.entrants, { params, query: {} });
  const download = useDownload(competitionsApi.startListCsv);
  const exportable = useIsAdminOf(race) && race.entrantCount > 0;
  return (
    <Card title="Club start list">
      <Loaded query={query}>
        {(entrants) =>
          entrants.length === 0 ? (
            <Text tone="muted">Nobody from the club is on it.</Text>
          ) : (
            race.distances.map((distance) => (
              <People
                key={distance}
                caption={distance}
                people={entrants.filter((each) => each.distance === distance)}
              />
            ))
          )
        }
      </Loaded>
      {exportable && (
        <Button
          icon="download-outline"
          label="Export CSV for the organiser"
          onPress={() => download({ params }, `${race.name} start list.csv`)}
        />
      )}
    </Card>
  );
}
