export { ReportTitle } from './ReportTitle';
