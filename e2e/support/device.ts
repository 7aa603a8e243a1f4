import type { BrowserContext, Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import { PORTS } from '../../dev/settings';

export type ServerName = 'auth' | 'firestore' | 'functions' | 'media';

const ALL_SERVERS: ServerName[] = ['auth', 'firestore', 'functions', 'media'];

/** One phone: a browser context with its own storage, session and connection. */
export class Device {
  private stalledRoutes: Route[] = [];
  private removeServerFault = async (): Promise<void> => {};

  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    /** The app's translator, in the device's language. */
    readonly t: TFunction,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app afresh at a deep-link path, with the device's storage kept. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  /** Starts the app afresh on the current screen, with the device's storage kept. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Turns on airplane mode. The app's own files still load, as they would on a phone. */
  async goOffline(): Promise<void> {
    // Chromium treats a page loaded from a route as remote, and asks before it reaches loopback.
    await this.context.grantPermissions(['local-network-access']);
    await this.context.route(`${this.previewUrl}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
    await this.context.unroute(`${this.previewUrl}/**`);
  }

  /** The device stays online, but its connections to `servers` are refused. */
  async refuseConnections(servers = ALL_SERVERS): Promise<void> {
    await this.setServerFault(servers, (route) => route.abort('connectionrefused'));
  }

  /** Requests to `servers` get no answer; they arrive late, at `restoreConnections`. */
  async stallConnections(servers = ALL_SERVERS): Promise<void> {
    await this.setServerFault(servers, (route) => this.stalledRoutes.push(route));
  }

  async restoreConnections(): Promise<void> {
    // The page may have given up on a stalled request, which then cannot continue.
    await Promise.allSettled(this.stalledRoutes.splice(0).map((route) => route.continue()));
    await this.removeServerFault();
  }

  private async setServerFault(
    servers: ServerName[],
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    await this.restoreConnections();
    const ports = servers.map((server) => PORTS[server]);
    const urlPattern = new RegExp(`^http://[^/]+:(${ports.join('|')})/`);
    await this.context.route(urlPattern, handleRoute);
    this.removeServerFault = () => this.context.unroute(urlPattern);
    if (servers.includes('firestore')) {
      // Routes apply only to new requests. This event makes Firestore reopen its streams.
      await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
    }
  }
}
