export { SolarSetupScreen as default } from '../../features/solar/setup-screen';
