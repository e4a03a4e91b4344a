import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { AppServices } from '@/lib/app-services';
import { createExpoPushService } from '@/lib/device/expo-push-service';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

const services: AppServices = { apiUrl, push: createExpoPushService() };

registerRootComponent(() => <App services={services} />);
