export { DeliveryScreen as default } from '../../../features/tanks/delivery-screen';
