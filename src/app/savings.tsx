export { SavingsScreen as default } from '../features/billing/savings-screen';
