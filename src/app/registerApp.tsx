import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import type { Adapters } from '../services/services';
import { hydrateStores } from '../store/hydrateStores';
import { App } from './App';
import { createServices } from './createServices';
import { registerBackgroundHandlers } from './registerBackgroundHandlers';

/** The start-up sequence that every entry point runs with its own adapters. */
export function registerApp(adapters: Adapters): void {
  const services = createServices(adapters);
  const hydration = hydrateStores(services.storage);
  registerBackgroundHandlers(services, hydration);

  const Root = (): React.ReactElement => <App services={services} hydration={hydration} />;
  AppRegistry.registerComponent(appName, () => Root);
}
