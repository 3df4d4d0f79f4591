export { RemovePinScreen as default } from '../../features/lock/remove-pin-screen';
