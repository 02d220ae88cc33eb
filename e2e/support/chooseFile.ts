import { getButton } from './actions';

/** Presses the button that opens the file chooser, and picks a file that holds `content`. */
export async function chooseFile(page, buttonName, content, fileName = 'patients.csv') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
