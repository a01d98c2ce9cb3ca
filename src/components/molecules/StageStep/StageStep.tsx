import { useDictionary } from '../../../i18n/context'
import { neighbourOf } from '../../../lib/opponent'
import type { Stage } from '../../../types/stage'
import { IconButton } from '../../atoms/IconButton/IconButton'

interface Props {
  from: Stage
  step: -1 | 1
  onStep: (stage: Stage) => void
}

export function StageStep({ from, step, onStep }: Props): React.JSX.Element {
  const t = useDictionary()
  const way = step < 0 ? 'previous' : 'next'
  const stage = neighbourOf(from, step)
  return (
    <IconButton
      icon={way}
      label={t.stages[way]}
      disabled={!stage}
      onPress={stage && (() => onStep(stage))}
    />
  )
}
