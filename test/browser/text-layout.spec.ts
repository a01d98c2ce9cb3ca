import { samplePlayer } from '../../dev/sample-player'
import { expect, test } from './fixtures'
import { openScene, SCENES } from './scenes'

// French at 320 pixels with every creature caught produces the longest labels in the least width.
test.use({
  locale: 'fr',
  viewport: { width: 320, height: 844 },
  contextOptions: { reducedMotion: 'reduce' },
})

/** Runs in the page. Returns each word whose letters are laid out on more than one line. */
function findSplitWords() {
  const splitWords = []
  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode
    for (const match of node.textContent.matchAll(/\p{L}+/gu)) {
      const range = document.createRange()
      range.setStart(node, match.index)
      range.setEnd(node, match.index + match[0].length)
      const lineBoxes = [...range.getClientRects()].filter(({ width }) => width > 0)
      if (lineBoxes.length > 1) splitWords.push(match[0])
    }
  }
  return splitWords
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`no word is split across lines: ${name}`, async ({ page }) => {
    await openScene(page, scene, 'fr', samplePlayer(1, 5))
    expect(await page.evaluate(findSplitWords)).toEqual([])
  })
}
