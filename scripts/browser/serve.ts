import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import sirv from 'sirv'

export const ROOT = path.join(__dirname, '../..')

export interface Site {
  url: string
  close: () => void
}

/** Serves a web export on a free loopback port. */
export async function serve(folder = 'dev/dist'): Promise<Site> {
  const server = createServer(sirv(path.join(ROOT, folder), { single: true })).listen(
    0,
    '127.0.0.1',
  )
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  }
}
