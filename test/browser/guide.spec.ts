import { samplePlayer } from '../../dev/sample-player'
import { parts, rowTexts, seed, shown, stored, tap, type } from './actions'
import { expect, test } from './fixtures'

test('the counters for stage 300 are three taps away, and the Finder reopens on them', async ({
  page,
}) => {
  await page.goto('/')
  await tap(page, 'Finder', 'tab')
  await tap(page, 'Stage', 'radio')
  await expect(page.getByRole('searchbox')).toBeFocused()
  await page.keyboard.type('300')
  await tap(page, 'Mega Rayquaza')
  await tap(page, 'Barriers', 'checkbox')
  await expect(shown(page, 'Super effective (×2)').locator('..')).toContainText('12')
  await expect(parts(page, 'power-row').first()).toContainText('Clears barriers')

  await tap(page, 'Next stage')
  await tap(page, 'Only caught', 'switch')
  await page.reload()
  await expect(parts(page, 'opponent')).toContainText('Stage 301')
  await expect(page.getByRole('switch')).toBeChecked()
})

test('a recorded level sets the power, and an emptied field keeps it', async ({ page }) => {
  await page.goto('/creatures/charmander')
  await tap(page, 'Caught', 'switch')
  const level = page.getByRole('textbox', { name: 'Level', exact: true })
  await level.fill('10')
  await level.blur()
  await level.fill('1')
  await level.clear()
  await level.blur()
  await expect(level).toHaveValue('10')

  await page.goto('/finder?type=grass')
  await tap(page, 'Only caught', 'switch')
  await expect
    .poll(() => rowTexts(page, 'power-row'))
    .toEqual(['Ch Charmander Power of 4 132 Lv 10 · 66 × 2'])
  await expect(parts(page, 'mega-strip')).toHaveCount(0)
})

test('a swapped skill is recorded, and the pages lead to each other', async ({ page }) => {
  await page.goto('/creatures/charizard')
  await tap(page, 'Caught', 'switch')
  await tap(page, 'Unity Power', 'radio')
  await expect.poll(() => stored(page, 'caught')).toMatchObject([{ swappedSkillId: 'unity-power' }])
  await tap(page, 'Unity Power')
  await tap(page, 'Goodra')
  await parts(page, 'stage-row').first().click()
  await tap(page, 'Find counters')
  await expect(parts(page, 'opponent')).toContainText('Goodra')
})

test('the two Meowth stages lead the coin farms', async ({ page }) => {
  await page.goto('/stages')
  await tap(page, 'Coin farm only', 'switch')
  await expect
    .poll(async () => (await rowTexts(page, 'stage-row')).slice(0, 3))
    .toEqual([
      expect.stringMatching(/Meowth Stage 37 Coins to match/),
      expect.stringMatching(/Meowth Weekly Coins to match/),
      expect.stringMatching(/Drops about \d+ coins/),
    ])
})

for (const [tab, row, text] of [
  ['creatures', 'creature-row', 'water'],
  ['stages', 'stage-row', 'roseus'],
]) {
  test(`going back to ${tab} keeps the place and the search`, async ({ page }) => {
    const rowInTheMiddle = () =>
      page.evaluate(
        (id) => document.elementFromPoint(150, 520).closest(`[data-testid=${id}]`)?.innerText,
        row,
      )
    await page.goto(`/${tab}`)
    await type(page, text)
    await expect(parts(page, row).filter({ hasText: 'Bulbasaur' })).toHaveCount(0)
    const [top] = await rowTexts(page, row)
    await page.mouse.move(150, 520)
    await page.mouse.wheel(0, 1800)
    await expect.poll(() => rowTexts(page, row)).not.toContain(top)
    await page.waitForTimeout(500)

    const before = await rowInTheMiddle()
    await page.mouse.click(150, 520)
    await tap(page, 'Back')
    await page.waitForTimeout(500)
    expect(await rowInTheMiddle()).toEqual(expect.stringContaining(before))
    await expect(page.getByRole('searchbox')).toHaveValue(text)
  })
}

for (const link of [
  '/creatures/constructor',
  '/stages/main-701',
  '/skills/none',
  '/finder?stage=none',
  '/finder?type=sound',
  '/teams/edit?id=none',
  '/nowhere',
]) {
  test(`${link} is not found, and has a way back`, async ({ page }) => {
    await page.goto(link)
    await tap(page, 'Go back')
    await expect(shown(page, 'Page not found')).toHaveCount(0)
    await expect(page.getByRole('tab')).toHaveCount(5)
  })
}

test('a skill lists its holders by the attack that each row displays', async ({ page }) => {
  await seed(page, samplePlayer(1, 0))
  await page.goto('/skills/unity-power')
  const readAttacks = async () =>
    (await rowTexts(page, 'power-row')).map((text) => Number(/(\d+) at Lv/.exec(text)[1]))
  await expect.poll(readAttacks).toEqual([124, 116, 105, 98, 95, 82])
})
