export { ReportHero } from './ReportHero';
