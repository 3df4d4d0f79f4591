export { MeterStyleScreen as default } from '../../features/styling/meter-style-screen';
