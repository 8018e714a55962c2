import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Screen, SPACE, SportTile, Stack, Text } from '@/ui';

/** The page that every step of signing in stands on. */
export function Welcome({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <Stack gap="xl" style={styles.column}>
        <Row gap="s">
          {(['swim', 'bike', 'run', 'mtb', 'ski'] as const).map((sport) => (
            <SportTile key={sport} sport={sport} size={48} />
          ))}
        </Row>
        <Stack gap="xs">
          <Text variant="hero" role="heading">
            Club Training
          </Text>
          <Text tone="muted">Your coach’s plan, your sessions, your club and your races, in one place.</Text>
        </Stack>
        <Card style={styles.card}>{children}</Card>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', marginTop: 56 },
  card: { gap: SPACE.l, padding: SPACE.xl },
});
