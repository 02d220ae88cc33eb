import type { DownloadedFile, FileService } from '../files';

/** A browser reads an object URL some time after the click that starts its download. */
const REVOKE_DELAY_MS = 60_000;

/** No event reports that the print dialog of a PDF has closed, so the frame stays until it is replaced or cleared. */
let printFrame: HTMLIFrameElement | undefined;

function removePrintFrame(): void {
  if (printFrame) {
    URL.revokeObjectURL(printFrame.src);
    printFrame.remove();
    printFrame = undefined;
  }
}

function loadPrintFrame({ name, content }: DownloadedFile): Promise<HTMLIFrameElement> {
  removePrintFrame();
  const frame = document.createElement('iframe');
  Object.assign(frame, { src: URL.createObjectURL(content), title: name });
  // Firefox does not load a PDF in a frame with `display: none`.
  Object.assign(frame.style, { position: 'fixed', width: '1px', height: '1px', visibility: 'hidden' });
  printFrame = document.body.appendChild(frame);
  return new Promise((resolve) => frame.addEventListener('load', () => resolve(frame), { once: true }));
}

async function saveFile({ name, content }: DownloadedFile): Promise<void> {
  const url = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
}

async function printFile(file: DownloadedFile): Promise<void> {
  const frame = await loadPrintFrame(file);
  frame.contentWindow?.print();
}

export const files: FileService = {
  share: saveFile,
  // A browser without a PDF viewer, such as Chrome on Android, leaves printing to the app that opens the saved file.
  print: (file) => (navigator.pdfViewerEnabled ? printFile(file) : saveFile(file)),
  clear: async () => removePrintFrame(),
};
