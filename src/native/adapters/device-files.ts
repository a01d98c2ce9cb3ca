import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { Files } from '../services'

export const deviceFiles: Files = {
  async pick() {
    // Android's providers label CSV files with many types, and grey out any that is not listed.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    if (!assets?.[0]) return null
    const file = new File(assets[0].uri)
    // Bytes, because on iOS `text()` throws on a file that is not valid UTF-8.
    return { sizeBytes: file.size, read: () => file.bytes() }
  },

  async shareJson(fileName, text) {
    const file = new File(Paths.cache, fileName)
    file.create({ overwrite: true })
    file.write(text)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },
}
