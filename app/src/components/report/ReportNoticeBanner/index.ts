export { ReportNoticeBanner } from './ReportNoticeBanner';
