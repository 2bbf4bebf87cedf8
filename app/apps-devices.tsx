export { AppsDevicesScreen as default } from '@/components/settings/AppsDevicesScreen';
