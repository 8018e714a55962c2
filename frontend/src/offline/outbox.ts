import type { Endpoint } from '@club/core/contract/endpoint';
import { createStore } from 'zustand';
import { ApiError, type Api } from '@/api/http';
import { keepFile, releaseFile } from '@/platform/files';
import type { DeviceStore, LocalFile, OtherTabs } from '@/platform/types';
import { canBeTakenBack, deliver } from './delivery';
import type { Draft, StoredWrite } from './types';

interface Surroundings {
  userId: string;
  api: Api;
  store: DeviceStore;
  tabs: OtherTabs;
  /** Awaited while the write still shows as pending, so that it never vanishes before its record appears. */
  onDelivered(write: StoredWrite, answer: unknown): Promise<void>;
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const filesOf = ({ file, photos = [] }: Draft<Endpoint>): LocalFile[] => [
  ...(file ? [file] : []),
  ...photos.map((photo) => photo.file),
];

async function withKeptFiles({ label, input, file, photos = [] }: Draft<Endpoint>): Promise<Draft<Endpoint>> {
  const kept = await Promise.all(photos.map(async (photo) => ({ ...photo, file: await keepFile(photo.file) })));
  return { label, input, file: file && (await keepFile(file)), photos: kept };
}

/** One account's writes that wait for the server. They are sent one at a time, in order, and kept until acknowledged. */
export class Outbox {
  readonly state = createStore<{ writes: StoredWrite[]; sending: { id: string; progress: number } | null }>(() => ({
    writes: [],
    sending: null,
  }));

  private readonly prefix: string;
  private flushing = Promise.resolve();
  private retryMs = FIRST_RETRY_MS;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private running = false;

  constructor(private readonly around: Surroundings) {
    this.prefix = `${around.userId}/outbox/`;
  }

  /** Shows and sends what is stored. Returns how to stop. */
  start(): () => void {
    this.running = true;
    const stopHearing = this.around.tabs.hear(() => void this.load());
    void this.load();
    void this.flush();
    return () => {
      this.running = false;
      clearTimeout(this.retry);
      stopHearing();
    };
  }

  async add({ method, path, summary }: Endpoint, draft: Draft<Endpoint>): Promise<void> {
    // A stored counter keeps the order across tabs, whatever the device's clock does.
    let position = 0;
    await this.around.store.update<number>(`${this.around.userId}/outbox-count`, (count = 0) => (position = count + 1));
    const id = String(position).padStart(12, '0');
    const fresh = {
      id,
      queuedAt: new Date().toISOString(),
      refusal: null,
      revision: 0,
      maybeSaved: false,
      editedSinceSent: false,
      dropped: false,
    };
    const write = { ...(await withKeptFiles(draft)), ...fresh, endpoint: { method, path, summary } };
    await this.change(id, () => write);
    void this.flush();
  }

  /** Also how a refused write is tried again. */
  async edit(endpoint: Endpoint, id: string, draft: Draft<Endpoint>): Promise<void> {
    const kept = await withKeptFiles(draft);
    // If it was delivered while its editor was open, it comes back as an edit of the saved record.
    const delivered = {
      id,
      endpoint: { method: endpoint.method, path: endpoint.path, summary: endpoint.summary },
      queuedAt: new Date().toISOString(),
      revision: 0,
      maybeSaved: true,
      dropped: false,
    };
    await this.change(id, (stored) => {
      const write = stored ?? delivered;
      return { ...write, ...kept, refusal: null, revision: write.revision + 1, editedSinceSent: write.maybeSaved };
    });
    void this.flush();
  }

  async drop(id: string): Promise<void> {
    await this.change(id, (write) =>
      write?.maybeSaved && canBeTakenBack(write)
        ? { ...write, dropped: true, refusal: null, revision: write.revision + 1 }
        : undefined,
    );
    void this.flush();
  }

  /** Sends what waits, now. Resolves when all is sent or the next try has been scheduled. */
  flush(): Promise<void> {
    const run = async (): Promise<void> => {
      clearTimeout(this.retry);
      try {
        await this.around.tabs.alone(() => this.sendAll());
      } catch {
        if (this.running) this.retry = setTimeout(() => void this.flush(), this.retryMs);
        this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
      }
    };
    return (this.flushing = this.flushing.then(run));
  }

  private async sendAll(): Promise<void> {
    while (this.running) {
      const next = (await this.around.store.list<StoredWrite>(this.prefix)).find((write) => write.refusal === null);
      if (!next) return;
      await this.send(next.id).finally(() => this.state.setState({ sending: null }));
      // The server answers again, so the next fault does not inherit the long wait of an earlier outage.
      this.retryMs = FIRST_RETRY_MS;
    }
  }

  private async send(id: string): Promise<void> {
    const write = await this.change(id, (stored) => stored && { ...stored, maybeSaved: true });
    if (!write) return;
    const unlessChanged = (next: StoredWrite | undefined) => (stored: StoredWrite | undefined) =>
      stored?.revision === write.revision ? next : stored;
    try {
      const answer = await deliver(this.around.api, write, (progress) =>
        this.state.setState({ sending: { id, progress } }),
      );
      await this.around.onDelivered(write, answer);
      await this.change(id, unlessChanged(undefined));
    } catch (error) {
      if (!(error instanceof ApiError) || error.passing || error.status === 401) throw error;
      await this.change(id, unlessChanged(write.dropped ? undefined : { ...write, refusal: error.message }));
    }
  }

  /** Changes one stored write, frees the files that it no longer needs, and gives it as it was before. */
  private async change(
    id: string,
    change: (write: StoredWrite | undefined) => StoredWrite | undefined,
  ): Promise<StoredWrite | undefined> {
    let before: StoredWrite | undefined;
    let after: StoredWrite | undefined;
    await this.around.store.update<StoredWrite>(this.prefix + id, (stored) => (after = change((before = stored))));
    const needed = after ? filesOf(after).map((file) => file.source) : [];
    for (const file of before ? filesOf(before) : []) if (!needed.includes(file.source)) releaseFile(file);
    await this.load();
    this.around.tabs.tell();
    return before;
  }

  private async load(): Promise<void> {
    this.state.setState({ writes: await this.around.store.list<StoredWrite>(this.prefix) });
  }

  /** Forgets everything that waits, for a sign-out that was confirmed. */
  async wipe(): Promise<void> {
    this.running = false;
    for (const write of this.state.getState().writes) await this.change(write.id, () => undefined);
  }
}
