export { ArrangeMetersScreen as default } from '../../features/meters/arrange-meters-screen';
