import { useRef } from 'react'

import type { IconName } from '../../atoms/Icon/Icon'
import { Row } from '../../molecules/Row/Row'
import { Sheet } from '../Sheet/Sheet'

export interface MenuItem {
  icon: IconName
  title: string
  danger?: boolean
  act: () => void
}

interface Props {
  title: string
  items: (MenuItem | null)[]
  onClose: () => void
}

export function MenuSheet({ title, items, onClose }: Props): React.JSX.Element {
  // The rows can still be tapped while the sheet slides away.
  const hasActed = useRef(false)

  function choose({ act }: MenuItem): void {
    if (hasActed.current) return
    hasActed.current = true
    onClose()
    act()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(
        (item) =>
          item && (
            <Row
              key={item.title}
              icon={item.icon}
              title={item.title}
              danger={item.danger}
              trailing={null}
              onPress={() => choose(item)}
            />
          ),
      )}
    </Sheet>
  )
}
