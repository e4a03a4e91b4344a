export { HeaderlessStack as default } from '@/components/layout/HeaderlessStack';

export const unstable_settings = { anchor: 'index' };
