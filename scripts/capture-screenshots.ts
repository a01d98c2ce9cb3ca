import { chromium, type Browser } from '@playwright/test'
import path from 'node:path'

import { samplePlayer } from '../dev/sample-player'
import { light } from '../src/theme/colours.json'
import { chromiumOptions } from './browser/chromium'
import { createPhoneOptions, PHONE_VIEWPORT } from './browser/phone-options'
import { ROOT, serve } from './browser/serve'
import { waitForStableDom } from './browser/wait-for-stable-dom'

const OUTPUT_PATH = path.join(ROOT, 'docs/screenshots.png')
const DEVICE_SCALE_FACTOR = 1.5

interface Screen {
  urlPath: string
  colorScheme: 'light' | 'dark'
  locale: string
}

const SCREENS: Screen[] = [
  { urlPath: '/creatures?q=vs:grass atk>=130', colorScheme: 'light', locale: 'en' },
  { urlPath: '/finder?stage=main-300', colorScheme: 'dark', locale: 'en' },
  { urlPath: '/teams', colorScheme: 'light', locale: 'en' },
  { urlPath: '/creatures/charizard', colorScheme: 'dark', locale: 'fr' },
]

/** Returns a PNG screenshot of `screen` as a data URL. */
async function captureScreen(browser: Browser, origin: string, screen: Screen): Promise<string> {
  const page = await browser.newPage({
    ...createPhoneOptions(origin, samplePlayer(3, 5)),
    colorScheme: screen.colorScheme,
    locale: screen.locale,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  })
  await page.goto(origin + screen.urlPath)
  await page.getByRole('button').first().waitFor()
  await waitForStableDom(page)
  const image = await page.screenshot()
  await page.close()
  return `data:image/png;base64,${image.toString('base64')}`
}

/** Writes the images at `imageUrls` side by side to `OUTPUT_PATH`. */
async function writeComposite(browser: Browser, imageUrls: string[]): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: DEVICE_SCALE_FACTOR })
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px; padding: 20px; background: ${light.line} }
      img { width: ${PHONE_VIEWPORT.width}px; border-radius: 24px }
    </style>
    <main>${imageUrls.map((url) => `<img src="${url}">`).join('')}</main>`)
  await page.locator('main').screenshot({ path: OUTPUT_PATH })
}

async function main(): Promise<void> {
  const site = await serve()
  const browser = await chromium.launch(chromiumOptions())
  const imageUrls: string[] = []
  for (const screen of SCREENS) imageUrls.push(await captureScreen(browser, site.url, screen))
  await writeComposite(browser, imageUrls)
  await browser.close()
  site.close()
}

void main()
