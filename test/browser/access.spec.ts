import AxeBuilder from '@axe-core/playwright'

import { samplePlayer } from '../../dev/sample-player'
import { DICTIONARIES } from '../../src/i18n/dictionaries'
import { seed } from './actions'
import { expect, test } from './fixtures'
import { SCENES } from './scenes'

const SETUPS = [
  { locale: 'en', colorScheme: 'light', width: 390, isVeteran: false },
  { locale: 'fr', colorScheme: 'dark', width: 320, isVeteran: true },
]

for (const { width, isVeteran, ...device } of SETUPS) {
  test.describe(`${device.locale}, ${device.colorScheme}, ${width} wide`, () => {
    test.use({
      ...device,
      viewport: { width, height: 844 },
      contextOptions: { reducedMotion: 'reduce' },
    })

    for (const [name, scene] of Object.entries(SCENES)) {
      test(`axe finds no serious fault: ${name}`, async ({ page }) => {
        await seed(page, {
          ...((isVeteran || scene.needsPlayer) && samplePlayer(1, 5)),
          ...scene.stored,
        })
        await page.goto(scene.path)
        await page.getByRole('button').first().waitFor()
        await scene.act?.(page, DICTIONARIES[device.locale])
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        )
        expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([])
      })
    }
  })
}
