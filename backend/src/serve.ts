import { buildApp } from './app';
import type { Module } from './http/route';
import type { Services } from './services';
import { SetupError } from './settings';

/** Listens and runs the jobs until the process is told to stop. Requests under way then finish first. */
export async function serve(services: Services, modules: Module[]): Promise<void> {
  const { port, host } = services.settings;
  const app = await buildApp(services, modules);
  await app.listen({ port, host }).catch((error: Error) => {
    throw new SetupError(`PORT, HOST: cannot listen on ${host}:${port} (${error.message})`);
  });
  services.jobs.schedule(modules.flatMap((module) => module.jobs ?? []));

  let stopping: Promise<void> | undefined;
  const stop = (): void =>
    void (stopping ??= app
      .close()
      .then(() => services.close())
      .then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

/** Ends the process on a failed start, with a plain message where the operator can put it right. */
export function exitWith(error: unknown): never {
  const fromSystem = error instanceof Error && 'syscall' in error;
  console.error(error instanceof SetupError || fromSystem ? error.message : error);
  process.exit(1);
}
