import type { Page } from '@playwright/test';

/** Draws a JPEG in the browser. Each `index` has its own color. */
export async function drawPhoto(page: Page, index = 0, width = 320, height = 240) {
  const dataUrl = await page.evaluate(
    (photo) => {
      const canvas = Object.assign(document.createElement('canvas'), photo.size);
      const context = canvas.getContext('2d')!;
      context.fillStyle = `hsl(${photo.index * 37} 60% 70%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg');
    },
    { index, size: { width, height } },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer };
}

export type TestFile = Awaited<ReturnType<typeof drawPhoto>>;

export async function chooseFromLibrary(page: Page, files: TestFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}
