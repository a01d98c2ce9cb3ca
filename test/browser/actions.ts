// Screens under the top one stay in the page.
const ON_TOP = { visible: true }

export const shown = (page, text) => page.getByText(text, { exact: true }).filter(ON_TOP)
export const parts = (page, testId) => page.getByTestId(testId).filter(ON_TOP)
export const tap = (page, name, role = 'button') => page.getByRole(role, { name }).first().click()
export const type = (page, text) => page.getByRole('searchbox').fill(text)

/** Top to bottom, which a list that reuses its rows does not keep in the page. */
export const rowTexts = (page, testId) =>
  parts(page, testId).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.innerText.replace(/\s+/g, ' ').trim()),
  )

export const stored = (page, name) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, `riposte/v1/${name}`)

/** Fills the storage before the first load, and leaves it alone on a reload. */
export const seed = (page, entries) =>
  page.addInitScript((texts) => {
    if (localStorage.length === 0) for (const key in texts) localStorage.setItem(key, texts[key])
  }, entries)

export async function chooseFile(page, button, file) {
  const chooser = page.waitForEvent('filechooser')
  await tap(page, button)
  await (await chooser).setFiles(file)
}

export async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox()
  await page.mouse.move(x + width - 60, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + 40, y + height / 2, { steps: 12 })
  await page.mouse.up()
}
