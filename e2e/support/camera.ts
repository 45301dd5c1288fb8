import type { Page } from '@playwright/test';

/** Runs in the page. The camera's stream shows a canvas, which `showToCamera` draws on. */
function replaceCameraStream() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
  const context = canvas.getContext('2d');
  // A canvas stream emits a frame only when the canvas is drawn on.
  setInterval(() => {
    context.fillStyle = 'slategray';
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (window.cameraImage) context.drawImage(window.cameraImage, 140, 150, 200, 200);
  }, 100);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

/** Gives the device a camera, before it opens a scanner. Without one, access is denied. */
export function installCamera(page: Page) {
  return page.evaluate(replaceCameraStream);
}

/** Holds the QR code on the screen of `displayPage` in front of the camera of `scannerPage`. */
export async function showToCamera(scannerPage: Page, displayPage: Page) {
  const png = await displayPage.getByRole('img', { name: /as a QR code$/ }).screenshot();
  await scannerPage.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    window.cameraImage = await createImageBitmap(await response.blob());
  }, png.toString('base64'));
}
