export { SignInScreen as default } from '@/domains/account/SignInScreen';
