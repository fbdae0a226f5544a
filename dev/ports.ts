import { noop } from 'es-toolkit';
import { ALL_INTERFACES, startHttpService } from './listen';

export const DEV_PORTS = {
  server: 4200,
  previewProxy: 4201,
  simulator: 4202,
  phoneMetro: 8081,
  previewMetro: 8082,
};

/** Runs before anything is started, so that a second `npm run dev` leaves the first one intact. */
export async function assertPortsAvailable(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = await startHttpService(noop, { port, hostname: ALL_INTERFACES }).catch(
      (error: unknown) => {
        throw new Error(
          `Port ${port} (${name}) is in use. Stop the program that uses it, or change dev/ports.ts.`,
          { cause: error },
        );
      },
    );
    await probe.stop();
  }
}
