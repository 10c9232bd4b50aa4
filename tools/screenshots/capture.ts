// Renders the README's images from a running `npm run dev`.
import { chromium, type Browser, type BrowserContextOptions } from '@playwright/test';
import sharp from 'sharp';
import playwrightConfig from '../../playwright.config';

interface Screenshot extends BrowserContextOptions {
  path: string;
}

const BASE_URL = `http://127.0.0.1:${process.env.PORT ?? 4000}`;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const ENTRY_ANIMATION_MS = 1000;
const GAP_PIXELS = 32;

const SCREENSHOTS_BY_IMAGE: Record<string, Screenshot[]> = {
  phones: [
    { path: '/?as=ramesh' },
    { path: '/vitals?as=ramesh' },
    { path: '/learn?as=priya' },
    { path: '/plan?as=kamla', colorScheme: 'dark' },
  ],
  desktop: [{ path: '/patients?as=meera', viewport: DESKTOP_VIEWPORT }],
};

async function takeScreenshot(browser: Browser, { path, ...options }: Screenshot) {
  const page = await browser.newPage({
    baseURL: BASE_URL,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 1.5,
    permissions: ['notifications', 'geolocation'],
    ...options,
  });
  await page.addInitScript("localStorage.setItem('dev-panel', 'hidden')");
  await page.goto(path, { waitUntil: 'networkidle' });
  if (options.viewport === DESKTOP_VIEWPORT) {
    await page.getByRole('button', { name: /^Joseph Mathew/ }).click();
  }
  await page.waitForTimeout(ENTRY_ANIMATION_MS);
  return page.screenshot();
}

const joinImages = (images: Buffer[]) =>
  images.length === 1
    ? sharp(images[0])
    : sharp(images, { join: { across: images.length, shim: GAP_PIXELS, background: '#FFFFFF' } });

async function writeImages() {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const [name, screenshots] of Object.entries(SCREENSHOTS_BY_IMAGE)) {
    const images: Buffer[] = [];
    for (const screenshot of screenshots) images.push(await takeScreenshot(browser, screenshot));
    await joinImages(images).webp({ quality: 85 }).toFile(`docs/images/${name}.webp`);
  }
  await browser.close();
}

void writeImages();
