// Usage: npm run screenshots [-- FILTER...]
// A filter selects the scenarios whose file name or function name contains it.
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import sharp, { type OverlayOptions } from 'sharp';
import { findUnlabeledControls } from '../automation/findUnlabeledControls';
import {
  REGULAR_PHONE,
  setPhoneSize,
  SMALL_PHONE,
  startPreviewSession,
  type Phone,
  type PhoneSize,
  type PreviewSession,
} from '../automation/previewSession';
import { buildPreview } from '../previewServer/buildPreview';
import type { Scenario } from './Scenario';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SCENARIOS_URL = new URL('./scenarios/', import.meta.url);
const SCALE = 2;
const ANIMATION_WAIT_MS = 350;
const OVERVIEW_GAP = 16;
const COLOR_SCHEMES = ['light', 'dark'] as const;

interface Variant {
  /** The subdirectory of its images. */
  name: string;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  size: PhoneSize;
}

function listVariants(size: PhoneSize): Variant[] {
  const prefix = size.width === SMALL_PHONE.width ? 'small-' : '';
  return COLOR_SCHEMES.map((colorScheme) => ({ name: prefix + colorScheme, colorScheme, size }));
}

/** Writes one image per variant, and an overview that shows them side by side. */
async function captureScreen(
  { page }: Pick<Phone, 'page'>,
  name: string,
  phoneSizes = [REGULAR_PHONE, SMALL_PHONE],
): Promise<void> {
  const layers: OverlayOptions[] = [];
  let left = 0;
  for (const variant of phoneSizes.flatMap(listVariants)) {
    await setPhoneSize(page, variant.size);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await setTimeout(ANIMATION_WAIT_MS);
    layers.push({
      input: await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) }),
      left,
      top: 0,
    });
    left += (variant.size.width + OVERVIEW_GAP) * SCALE;
  }
  await setPhoneSize(page, REGULAR_PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
  await sharp({
    create: {
      width: left - OVERVIEW_GAP * SCALE,
      height: Math.max(...phoneSizes.map((size) => size.height)) * SCALE,
      channels: 3,
      background: 'gray',
    },
  })
    .composite(layers)
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`screenshots/${name}.png`);

  for (const control of await findUnlabeledControls(page)) {
    console.error(`${name} has a control without a label: ${control}`);
    process.exitCode = 1;
  }
}

async function runScenario(session: PreviewSession, scenario: Scenario): Promise<void> {
  const phones: Phone[] = [];
  try {
    await scenario({
      captureScreen,
      async openPhone(options) {
        const phone = await session.openPhone({ deviceScaleFactor: SCALE, ...options });
        phones.push(phone);
        return phone;
      },
    });
  } catch (error) {
    console.error(`${scenario.name} failed:`, error);
    await phones
      .at(-1)
      ?.page.screenshot({ path: join(OUTPUT_DIRECTORY, 'failures', `${scenario.name}.png`) });
    process.exitCode = 1;
  } finally {
    for (const { page } of phones) await page.close();
  }
}

const filters = process.argv.slice(2);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await buildPreview();
const session = await startPreviewSession();
try {
  for (const fileName of await readdir(SCENARIOS_URL)) {
    const scenarios = (await import(new URL(fileName, SCENARIOS_URL).href)) as Record<
      string,
      Scenario
    >;
    for (const [name, scenario] of Object.entries(scenarios)) {
      const isSelected =
        filters.length === 0 || filters.some((filter) => `${fileName} ${name}`.includes(filter));
      if (isSelected) await runScenario(session, scenario);
    }
  }
} finally {
  await session.close();
}
