export { NoticePeriodScreen as default } from '../../../features/offers/notice-period-screen';
