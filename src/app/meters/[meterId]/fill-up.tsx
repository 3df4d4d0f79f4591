export { FillUpScreen as default } from '../../../features/vehicles/fill-up-screen';
