import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { deviceFiles } from '../device-files'

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

test('the picker greys nothing out, and cancelling gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await deviceFiles.pick()).toBeNull()
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true })
})

test('a picked file gives its size and bytes, even when the picker reports no size', async () => {
  const file = new File(Paths.cache, 'catches.csv')
  file.write(new Uint8Array([0x34, 0xe9]))
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] })
  const picked = await deviceFiles.pick()
  expect([picked.sizeBytes, [...(await picked.read())]]).toEqual([2, [0x34, 0xe9]])
})

test('a second export on one day replaces the first', async () => {
  await deviceFiles.shareJson('export.json', '{"first":true}')
  await deviceFiles.shareJson('export.json', '{}')
  const [uri, options] = shareAsync.mock.lastCall
  expect(await new File(uri).text()).toBe('{}')
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' })
})
