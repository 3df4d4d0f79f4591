export { ExchangeScreen as default } from '../../../features/readings/exchange-screen';
