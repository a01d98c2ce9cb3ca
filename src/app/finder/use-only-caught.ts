import { useDocument, useStores } from '../../features/stores/context'

export function useOnlyCaught(): [boolean, (onlyCaught: boolean) => void] {
  const { memory } = useStores().documents
  return [
    useDocument('memory', ({ finderOnlyCaught }) => finderOnlyCaught),
    (finderOnlyCaught) => memory.update((known) => ({ ...known, finderOnlyCaught })),
  ]
}
