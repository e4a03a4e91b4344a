import type { PushService } from './device/push-service';

/** What the entry point injects into the app. */
export interface AppServices {
  apiUrl: string;
  push: PushService;
}

let injectedServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  injectedServices = services;
}

export function getAppServices(): AppServices {
  if (!injectedServices) throw new Error('getAppServices was called before setAppServices');
  return injectedServices;
}
