export { RestoreScreen as default } from '@/components/import/RestoreScreen';
