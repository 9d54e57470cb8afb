import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { askPaymentOutcome, FakePaymentDialog } from './FakePaymentDialog';
import { createFakeBilling } from './services/fakeBilling';

// Loaded on demand, because several native libraries throw when a browser imports them.
const deviceServices =
  Platform.OS === 'web'
    ? require('./services/browserServices').browserServices
    : require('../services/nativeServices').nativeServices;

const services = { ...deviceServices, billing: createFakeBilling(askPaymentOutcome) };

registerRootComponent(() => (
  <>
    <App apiUrl={process.env.EXPO_PUBLIC_API_URL} services={services} />
    <FakePaymentDialog />
  </>
));
