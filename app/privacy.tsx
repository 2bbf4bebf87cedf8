export { PrivacyScreen as default } from '@/components/settings/pages/PrivacyScreen';
