export { PrivacyScreen as default } from '../../features/help/privacy-screen';
