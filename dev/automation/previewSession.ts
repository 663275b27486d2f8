import express from 'express';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { PREVIEW_BUILD_DIRECTORY } from '../previewServer/buildPreview';
import { startPreviewServer, type PreviewServerOptions } from '../previewServer/startPreviewServer';
import { openTab } from './phoneActions';

/** The headless shell comes first, because it opens a page in about half the time. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const BLANK_PAGE_PATH = '/blank';

export interface PhoneSize {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export const REGULAR_PHONE: PhoneSize = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE: PhoneSize = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

export interface PhoneOptions {
  hasDemoMusic?: boolean;
  /** Installs only this directory of the demo music, such as "Ana Marlow", which is faster. */
  demoDirectory?: string;
  /** Gives the demo music plays and favorites. */
  hasListeningHistory?: boolean;
  isPremium?: boolean;
  /** The tab that is opened after the launch. The default is Songs. */
  initialTab?: string;
  deviceScaleFactor?: number;
  /** Runs before the app loads, for example to install a clock or an init script. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export interface Phone {
  page: Page;
  /** Contains `storage`, the app's files, and `picked`, the folders that it mounts. */
  deviceDirectory: string;
}

export interface PreviewSession {
  createPage: (options?: PhoneOptions) => Promise<Page>;
  /** Replaces whatever `page` shows with a fresh install. */
  installApp: (page: Page, options?: PhoneOptions) => Promise<Phone>;
  /** Opens a fresh install in a new page. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  close: () => Promise<void>;
}

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export async function setPhoneSize(
  page: Page,
  { width, height, insets }: PhoneSize,
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

async function waitForFolderScans(page: Page): Promise<void> {
  const core = await page.evaluateHandle(() => window.linnet.loadCore());
  await page.waitForFunction(
    ({ roots }) => !Object.values(roots.progressStore.getState()).some(Boolean),
    core,
  );
}

/** Starts Chromium and a server for the bundle that `buildPreview` wrote. */
export async function startPreviewSession(
  serverOptions: Pick<PreviewServerOptions, 'createMediaProxy'> = {},
  chromiumArguments: string[] = [],
): Promise<PreviewSession> {
  const devicesDirectory = await mkdtemp(join(tmpdir(), 'linnet-devices-'));
  const server = await startPreviewServer({
    ...serverOptions,
    devicesDirectory,
    servePage: express
      .Router()
      .get(BLANK_PAGE_PATH, (_request, response) => void response.send('<!DOCTYPE html>'))
      .use(express.static(PREVIEW_BUILD_DIRECTORY)),
  });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      ...chromiumArguments,
    ],
  });

  async function createPage({
    deviceScaleFactor = 1,
    preparePage,
  }: PhoneOptions = {}): Promise<Page> {
    const page = await browser.newPage({
      hasTouch: true,
      isMobile: true,
      deviceScaleFactor,
      viewport: { width: REGULAR_PHONE.width, height: REGULAR_PHONE.height },
    });
    await setPhoneSize(page, REGULAR_PHONE);
    await preparePage?.(page);
    return page;
  }

  async function installApp(
    page: Page,
    {
      demoDirectory,
      hasDemoMusic = demoDirectory !== undefined,
      hasListeningHistory,
      isPremium,
      initialTab = 'Songs',
    }: PhoneOptions = {},
  ): Promise<Phone> {
    // A page of the same origin stops the previous install, whose storage can then be cleared.
    await page.goto(new URL(BLANK_PAGE_PATH, server.url).href);
    await page.evaluate(() => localStorage.clear());

    const url = new URL(server.url);
    if (hasDemoMusic) url.searchParams.set('demo', hasListeningHistory ? '' : 'unplayed');
    if (demoDirectory) url.searchParams.set('demoDirectory', demoDirectory);
    if (isPremium) url.searchParams.set('premium', '');
    await page.goto(url.href);
    await page.locator('#phone').getByRole('heading').first().waitFor();
    // A test may change the mounted files, so the rescan at launch must be over.
    if (hasDemoMusic) await waitForFolderScans(page);
    if (initialTab !== 'Home') await openTab(page, initialTab);
    // Without the parameters, `page.reload` is an ordinary relaunch.
    await page.evaluate(() => history.replaceState(null, '', '/'));
    const deviceId = await page.evaluate(() => localStorage.getItem('deviceId') ?? '');
    return { page, deviceDirectory: join(devicesDirectory, deviceId) };
  }

  async function openPhone(options?: PhoneOptions): Promise<Phone> {
    return installApp(await createPage(options), options);
  }

  async function close(): Promise<void> {
    await browser.close();
    await server.close();
    await rm(devicesDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  return { createPage, installApp, openPhone, close };
}
