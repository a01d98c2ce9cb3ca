import { Figures } from '../../components/molecules/Figures/Figures'
import { useDictionary } from '../../i18n/context'
import type { Stage, StageDetail } from '../../types/stage'

export function StageFigures({
  stage,
  detail: { on3ds },
}: {
  stage: Stage
  detail: StageDetail
}): React.JSX.Element {
  const t = useDictionary()
  const figures = [
    { label: t.stages.hp, value: stage.hp, handheld: on3ds?.hp },
    { label: t.stages.moves, value: stage.moves, handheld: on3ds?.moves },
    { label: t.stages.seconds, value: stage.timeSec },
    { label: t.stages.teamSize, value: stage.teamSize },
  ]
  return (
    <Figures
      figures={figures.flatMap(({ label, value, handheld }) =>
        value === null
          ? []
          : {
              label,
              value: t.common.figure(value),
              note: handheld ? t.stages.on3ds(t.common.figure(handheld)) : undefined,
            },
      )}
    />
  )
}
