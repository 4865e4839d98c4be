import { registerRootComponent } from 'expo';

import App from './App';
import { API_URL } from './config';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices({ apiUrl: API_URL });

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
