export { FullChartScreen as default } from '../../features/charts/full-chart-screen';
