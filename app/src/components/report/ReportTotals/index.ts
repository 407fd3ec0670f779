export { ReportTotals } from './ReportTotals';
