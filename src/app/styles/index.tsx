export { StylesScreen as default } from '../../features/styling/styles-screen';
