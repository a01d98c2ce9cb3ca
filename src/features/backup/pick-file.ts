import { UnreadableFile, type FileFault } from '../../lib/unreadable-file'
import type { Files } from '../../native/services'
import type { Feedback } from '../feedback/store'

export interface FileKind<T> {
  maxBytes: number
  tooLarge: FileFault
  parse: (text: string) => T
}

/** Null when the player cancels, or when the file is refused and the player has been told why. */
export async function pickAndParse<T>(
  files: Files,
  feedback: Feedback,
  kind: FileKind<T>,
): Promise<T | null> {
  try {
    const file = await files.pick()
    if (!file) return null
    if (file.sizeBytes > kind.maxBytes) throw new UnreadableFile(kind.tooLarge)
    return kind.parse(new TextDecoder().decode(await file.read()))
  } catch (error) {
    const fault = error instanceof UnreadableFile ? error.fault : 'inaccessible'
    void feedback
      .getState()
      .ask((t) => ({ title: t.more.unreadable, message: t.more.fileFaults[fault] }))
    return null
  }
}
