export { AboutScreen as default } from '@/components/settings/pages/AboutScreen';
