export { SolarScreen as default } from '../../features/solar/solar-screen';
