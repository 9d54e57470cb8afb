import { registerRootComponent } from 'expo';

import { App } from './App';
import { nativeServices } from './services/nativeServices';

registerRootComponent(() => (
  <App apiUrl={process.env.EXPO_PUBLIC_API_URL} services={nativeServices} />
));
