import { feedApi } from '@club/core/contract/feed';
import { waitFor } from '@testing-library/react-native';
import { ApiError, createApi } from '@/api';
import { newId } from '@/platform/device';
import { deviceStore } from '@/platform/store';
import { otherTabs } from '@/platform/tabs';
import { seededRandom } from '../../../backend/src/demo/random';
import { demoUser, serverUrl } from '../../test/app';
import { Outbox } from './outbox';

const never = () => new Promise(() => {});
const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** A thread on the real server, and ways to reply to it through outboxes whose requests pass through `around`. */
async function newThread() {
  const user = await demoUser('athlete');
  const { clubs } = await user.get('/me');
  const post = await user.post(`/clubs/${clubs[0].id}/posts`, { type: 'post', text: 'A thread' });
  const real = createApi(serverUrl, user.token);
  const userId = newId();

  function openTab(around = (send) => send(), account = userId) {
    const api = { ...real, call: (endpoint, input) => around(() => real.call(endpoint, input)) };
    const outbox = new Outbox({
      userId: account,
      api,
      store: deviceStore,
      tabs: otherTabs(''),
      onDelivered: async () => {},
    });
    const stop = outbox.start();
    stops.push(stop);
    return Object.assign(outbox, { stop, writes: () => outbox.state.getState().writes });
  }
  const draft = (text, id = newId()) => ({ label: text, input: { params: { id: post.id }, body: { id, text } } });
  const onServer = async () => (await user.get(`/posts/${post.id}/replies?limit=100`)).items.map((reply) => reply.text);
  return { openTab, draft, onServer, stored: () => deviceStore.list(`${userId}/outbox/`) };
}

const offline = () => Promise.reject(new ApiError(0, 'offline', 'No connection'));
const answerLost = (send) => send().then(offline);

test.each([1, 2, 3])('random faults leave every write on the server once and in order (seed %i)', async (seed) => {
  const { openTab, draft, onServer, stored } = await newThread();
  const random = seededRandom(seed);
  const refusing = (status) => () => Promise.reject(new ApiError(status, 'busy', 'Later'));
  const faults = [offline, answerLost, refusing(500), refusing(429), refusing(401), (send) => send(), (send) => send()];
  let tab;
  function restart() {
    tab?.stop();
    // Being killed in mid-send is a request that arrives, in an app that never runs again.
    tab = openTab((send) => (random.chance(0.15) ? send().then(restart).then(never) : random.pick(faults)(send)));
  }
  restart();
  const otherTab = openTab((send) => random.pick(faults)(send));
  const texts = Array.from({ length: 20 }, (_, index) => `Reply ${index}`);
  for (const text of texts) await (random.chance(0.3) ? otherTab : tab).add(feedApi.createReply, draft(text));

  await waitFor(
    async () => {
      void tab.flush();
      expect(await stored()).toEqual([]);
    },
    { timeout: 90_000 },
  );
  expect(await onServer()).toEqual(texts);
});

test('a refused write stays with its reason, blocks nothing, and can be fixed', async () => {
  const { openTab, draft, onServer } = await newThread();
  const tab = openTab();
  await tab.add(feedApi.createReply, draft('x'.repeat(2001)));
  await tab.add(feedApi.createReply, draft('Second'));
  await tab.flush();
  expect(await onServer()).toEqual(['Second']);
  const [refused] = tab.writes();
  expect(refused.refusal).toContain('2000');
  await tab.edit(feedApi.createReply, refused.id, draft('Shorter', refused.input.body.id));
  await tab.flush();
  expect([await onServer(), tab.writes()]).toEqual([['Second', 'Shorter'], []]);
});

test('an edit or a drop after a lost answer still reaches the record', async () => {
  const { openTab, draft, onServer } = await newThread();
  let network = answerLost;
  const tab = openTab((send) => network(send));
  const changes = [
    (write) => tab.edit(feedApi.createReply, write.id, draft('Edited', write.input.body.id)),
    (write) => tab.drop(write.id),
  ];
  for (const change of changes) {
    network = answerLost;
    await tab.add(feedApi.createReply, draft('Typo'));
    await tab.flush();
    expect(await onServer()).toContain('Typo');
    await change(tab.writes()[0]);
    network = (send) => send();
    await tab.flush();
    expect([await onServer(), tab.writes()]).toEqual([['Edited'], []]);
  }
});

test('another account neither sees nor sends what waits', async () => {
  const { openTab, draft, onServer, stored } = await newThread();
  await openTab(offline).add(feedApi.createReply, draft('Mine'));
  const other = openTab(undefined, newId());
  await other.flush();
  expect([other.writes(), await onServer()]).toEqual([[], []]);
  expect(await stored()).toHaveLength(1);
});
