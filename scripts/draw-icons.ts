import { chromium } from '@playwright/test'
import path from 'node:path'

import { dark, light } from '../src/theme/colours.json'
import { chromiumOptions } from './browser/chromium'
import { ROOT } from './browser/serve'

const SIZE_PX = 1024

/** An R whose leg is an arrow: the blow that comes back. */
function mark(colour: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-51 -50)" fill="none"
    stroke="${colour}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
    <path d="M30 76V24h20a13.5 13.5 0 0 1 0 27h-3l24 24"/><path d="M72 59v17H55"/></g>`
}

function tile(colours: typeof light, radius: number): string {
  return `<rect width="100" height="100" rx="${radius}" fill="${colours.accent}"/>${mark(colours.card, 0.95)}`
}

const PICTURES = {
  'icon.png': tile(light, 0),
  // Android keeps only the middle two thirds of an adaptive icon.
  'adaptive-icon.png': mark(light.card, 0.66),
  'splash.png': `<g transform="translate(14 14) scale(0.72)">${tile(light, 24)}</g>`,
  'splash-dark.png': `<g transform="translate(14 14) scale(0.72)">${tile(dark, 24)}</g>`,
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions())
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } })
  for (const [file, drawing] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`,
    )
    await page.screenshot({
      path: path.join(ROOT, 'assets', file),
      omitBackground: file !== 'icon.png',
    })
  }
  await browser.close()
}

void main()
