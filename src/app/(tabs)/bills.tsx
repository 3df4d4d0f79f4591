export { BillsScreen as default } from '../../features/billing/bills-screen';
