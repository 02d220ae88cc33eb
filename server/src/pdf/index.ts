// This module loads pdfkit, so only tasks import it. The main thread imports `./letterhead` directly.
export * from './page';
export * from './renderPdf';
export * from './table';
export * from './text';
export * from './theme';
