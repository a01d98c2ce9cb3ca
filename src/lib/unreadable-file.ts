export type FileFault =
  | 'empty'
  | 'binary'
  | 'tooLarge'
  | 'openQuote'
  | 'noNumberColumn'
  | 'notABackup'
  | 'newerBackup'
  | 'damagedBackup'
  | 'backupTooLarge'
  | 'inaccessible'

/** A file that is refused as a whole. */
export class UnreadableFile extends Error {
  readonly fault: FileFault

  constructor(fault: FileFault) {
    super(`File not readable: ${fault}`)
    this.fault = fault
  }
}
