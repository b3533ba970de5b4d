export { PrivacyScreen as default } from '@/domains/settings/PrivacyScreen';
