export { MetersScreen as default } from '../../features/meters/meters-screen';
