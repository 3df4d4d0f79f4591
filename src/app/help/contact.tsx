export { ContactScreen as default } from '../../features/help/contact-screen';
