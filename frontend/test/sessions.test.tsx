import * as Mapbox from '@rnmapbox/maps';
import { render, screen, waitFor } from '@testing-library/react-native';
import { RouteMap } from '@/platform/RouteMap';
import { demoUser, openApp } from './app';

jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(['MapView', 'Camera', 'ShapeSource', 'LineLayer', 'CircleLayer'].map((name) => [name, name])),
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));

test('a session shows its charts, and without a token a plain route', async () => {
  const user = await demoUser('athlete');
  const { items } = await user.get(`/athletes/${user.id}/sessions?sport=run`);
  await openApp(user, `sessions/${items.find((session) => session.hasRoute).id}?from=60&to=360`);
  await screen.findByLabelText(/^Heart rate over/);
  await screen.findByText(/\/km · \d+\sbpm/);
  expect(screen.getByLabelText('The route as a line')).toBeTruthy();
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test('the map is made only after the token is set and telemetry is off, and says when it fails', async () => {
  const [shape, onFail] = [{ type: 'FeatureCollection', features: [] }, jest.fn()];
  const mapIn = () => screen.root.findAll((node) => node.type === 'MapView')[0];
  render(
    <RouteMap
      token="pk.sample"
      mapStyle={{ version: 8 }}
      bounds={[
        [8, 47],
        [9, 48],
      ]}
      route={shape}
      marks={shape}
      onFail={onFail}
    />,
  );
  expect([mapIn(), Mapbox.setTelemetryEnabled.mock.calls]).toEqual([undefined, []]);
  await waitFor(() => expect(mapIn().props.styleJSON).toBe('{"version":8}'));
  expect([Mapbox.setAccessToken.mock.calls, Mapbox.setTelemetryEnabled.mock.calls]).toEqual([
    [['pk.sample']],
    [[false]],
  ]);
  mapIn().props.onMapLoadingError();
  expect(onFail).toHaveBeenCalled();
});
