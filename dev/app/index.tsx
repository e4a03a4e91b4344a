import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { AppServices } from '@/lib/app-services';
import { createLocalPushService } from './local-push-service';

const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);
const services: AppServices = { apiUrl, push: createLocalPushService(apiUrl) };

registerRootComponent(() => <App services={services} />);
