export { MeterScreen as default } from '../../../features/meters/meter-screen';
