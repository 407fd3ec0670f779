export { ReportSections } from './ReportSections';
