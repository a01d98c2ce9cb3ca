import { getDocumentAsync } from 'expo-document-picker'

import type { Files } from '../src/native/services'

/** Neither expo-file-system nor expo-sharing works in a browser. */
export const browserFiles: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    return file
      ? { sizeBytes: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
      : null
  },

  shareJson(fileName, text) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
    link.download = fileName
    link.click()
    URL.revokeObjectURL(link.href)
    return Promise.resolve()
  },
}
