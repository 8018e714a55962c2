import { holdsRank } from '@club/core/club/roles';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useClub } from '@/account';
import { Button, Card, Chips, column, IconButton, Row, SPACE, Stack, useWide, WIDTH } from '@/ui';
import { FeedList } from './FeedList';
import { FILTERS } from './filters';
import { PinnedPosts } from './PinnedPosts';

function SidePane(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
      <Card title="Share with the club">
        <Button kind="solid" icon="create-outline" label="Compose" onPress={() => navigation.navigate('Compose')} />
        <Button
          icon="help-circle-outline"
          label="Ask the club"
          onPress={() => navigation.navigate('Compose', { type: 'question' })}
        />
      </Card>
      <PinnedPosts />
    </ScrollView>
  );
}

export function FeedSection(): ReactElement {
  const [navigation, club, wide] = [useNavigation(), useClub(), useWide()];
  const filters = FILTERS.filter(({ rank }) => holdsRank(club, rank));
  const [chosen, setChosen] = useState(FILTERS[0]!.value);
  const filter = filters.find(({ value }) => value === chosen) ?? filters[0]!;
  const compose = (): void => navigation.navigate('Compose', chosen === 'questions' ? { type: 'question' } : undefined);
  return (
    <View style={styles.panes}>
      <Stack grow gap="none">
        <Row gap="s" style={column(true)}>
          <Stack grow>
            <Chips
              scroll
              label="Show"
              options={filters.map(({ value, label }) => ({ value, label }))}
              value={filter.value}
              onChange={setChosen}
            />
          </Stack>
          {!wide && <IconButton icon="create-outline" hue="blue" label="Compose" onPress={compose} />}
        </Row>
        <FeedList key={filter.value} filter={filter} header={!wide && filter.value === 'all' && <PinnedPosts />} />
      </Stack>
      {wide && <SidePane />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: WIDTH.content, alignSelf: 'center' },
  side: { flexGrow: 0, width: '36%' },
  sideContent: { gap: SPACE.m, paddingRight: SPACE.xl, paddingVertical: SPACE.xs },
});
