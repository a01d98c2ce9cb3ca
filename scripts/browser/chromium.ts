import type { LaunchOptions } from '@playwright/test'
import { existsSync } from 'node:fs'
import path from 'node:path'

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

/** The machine's own Chromium, unable to look up any host but this one. */
export function chromiumOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => COMMANDS.map((command) => path.join(folder, command)))
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file))
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  }
}
