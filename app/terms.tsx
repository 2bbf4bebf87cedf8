export { TermsScreen as default } from '@/components/settings/pages/TermsScreen';
