export { SupporterScreen as default } from '../features/supporter/supporter-screen';
