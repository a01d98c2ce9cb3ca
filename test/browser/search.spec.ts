import { parts, rowTexts, shown, tap, type } from './actions'
import { expect, test } from './fixtures'

const firstRow = (page) => expect.poll(async () => (await rowTexts(page, 'creature-row'))[0])

test('the box keeps its focus and text while results follow, and a suggestion makes a chip', async ({
  page,
}) => {
  await page.goto('/')
  const box = page.getByRole('searchbox')
  await box.pressSequentially('vs:300 barri')
  await expect(box).toHaveValue('vs:300 barri')
  await tap(page, 'Clears barriers 12')
  await expect(shown(page, '12 of 987')).toBeVisible()
  await expect(box).toHaveValue('')
  await expect(box).toBeFocused()
  await tap(page, 'Remove filter: Clears barriers')
  await expect(shown(page, '109 of 987')).toBeVisible()
})

test('suggestions follow the caret into the middle of the text', async ({ page }) => {
  await page.goto('/')
  await type(page, ' is:mega')
  await page.keyboard.press('Home')
  await page.keyboard.type('type:fi')
  await expect(parts(page, 'suggestions').getByRole('button')).toContainText(['Fire', 'Fighting'])
})

test('a bad term has a one-tap fix, and swap skills are one tap away', async ({ page }) => {
  await page.goto('/creatures?q=skill:shot-otu')
  await tap(page, 'Use skill:shot-out')
  await tap(page, '12 more with swap skills')
  await expect(shown(page, '18 of 987')).toBeVisible()
  await expect(parts(page, 'creature-row').filter({ hasText: 'Rayquaza' })).toContainText(
    'Swap: Shot Out',
  )
})

test('the sort is remembered, and new text brings back the ranking by name', async ({ page }) => {
  await page.goto('/')
  await tap(page, 'Sort by name')
  await page.reload()
  await firstRow(page).toContain('Abomasnow')
  await type(page, 'ray')
  await firstRow(page).toContain('Rayquaza')
  await tap(page, 'Sort by name')
  await firstRow(page).toContain('Luxray')
  await type(page, 'ra y')
  await firstRow(page).toContain('Rayquaza')
})

test('leaving the form changes nothing, and Apply keeps what the form cannot draw', async ({
  page,
}) => {
  await page.goto('/creatures?q=eevee or onix')
  await tap(page, 'Advanced search')
  await tap(page, 'Rock 1', 'checkbox')
  await tap(page, 'Back')
  await expect(shown(page, '2 of 987')).toBeVisible()
  await tap(page, 'Advanced search')
  await tap(page, 'Normal 1', 'checkbox')
  await tap(page, 'Apply · 1 creature')
  await expect(page.getByRole('button', { name: 'Remove filter' })).toHaveText([
    '“eevee” or “onix”',
    'Normal',
  ])
})

test('the form takes an opponent and a typed attack range', async ({ page }) => {
  await page.goto('/')
  await tap(page, 'Advanced search')
  await tap(page, 'Strong against')
  await tap(page, 'Grass 249')
  await page.getByRole('textbox', { name: 'Attack, lowest' }).click({ delay: 100 })
  await page.keyboard.type('130', { delay: 30 })
  await tap(page, 'Apply · 14 creatures')
  await expect(page.getByRole('button', { name: 'Remove filter' })).toHaveText([
    'Strong vs Grass',
    'Attack ≥ 130',
  ])
})

test('a search can be saved, renamed, deleted, restored and run again', async ({ page }) => {
  await page.goto('/creatures?q=is:mega')
  await tap(page, 'Saved searches')
  await tap(page, 'Save')
  await tap(page, 'Rename')
  await page.getByRole('textbox', { name: 'Name' }).fill('Megas')
  await tap(page, 'Save')
  await tap(page, 'Delete Megas')
  await tap(page, 'Undo')
  await page.goto('/')
  await page.getByRole('searchbox').click()
  await tap(page, 'Megas')
  await expect(shown(page, '59 of 987')).toBeVisible()
})

test('unmarking a catch asks first', async ({ page }) => {
  await page.goto('/')
  const mark = page.getByRole('checkbox', { name: 'Caught: Ivysaur' })
  await mark.click()
  await mark.click()
  await tap(page, 'Cancel')
  await expect(mark).toBeChecked()
  await mark.click()
  await tap(page, 'Unmark')
  await expect(mark).not.toBeChecked()
})
