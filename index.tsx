// The production entry point.
import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/deviceServices';
import { registerApp } from '@/registerApp';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services = createDeviceServices(serverUrl);

registerApp(services, () => <AppRoot services={services} />);
