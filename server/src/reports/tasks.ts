export { renderReportPdf } from './pdf/renderReportPdf';
