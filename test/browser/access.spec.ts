import AxeBuilder from '@axe-core/playwright'

import { samplePlayer } from '../../dev/sample-player'
import { expect, test } from './fixtures'
import { openScene, SCENES } from './scenes'

const SETUPS = [
  { locale: 'en', colorScheme: 'light', width: 390, hasPlayerData: false },
  { locale: 'fr', colorScheme: 'dark', width: 320, hasPlayerData: true },
]

for (const { width, hasPlayerData, ...device } of SETUPS) {
  test.describe(`${device.locale}, ${device.colorScheme}, ${width} wide`, () => {
    test.use({
      ...device,
      viewport: { width, height: 844 },
      contextOptions: { reducedMotion: 'reduce' },
    })

    for (const [name, scene] of Object.entries(SCENES)) {
      test(`axe finds no serious fault: ${name}`, async ({ page }) => {
        const storageEntries = hasPlayerData || scene.needsPlayer ? samplePlayer(1, 5) : {}
        await openScene(page, scene, device.locale, storageEntries)
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        )
        expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([])
      })
    }
  })
}
