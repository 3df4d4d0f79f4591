export { EditChartsScreen as default } from '../../features/charts/edit-charts-screen';
