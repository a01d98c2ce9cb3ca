import { useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { Cell } from '../../components/molecules/Cell/Cell'
import { Note } from '../../components/molecules/Note/Note'
import { MenuSheet, type MenuItem } from '../../components/organisms/MenuSheet/MenuSheet'
import { creatures } from '../../data/creatures'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nameIn } from '../../lib/names'
import { swapSlots, withSlot } from '../../lib/team'
import type { Creature } from '../../types/creature'
import { SlotRow } from './SlotRow'
import type { TeamValues } from './team-form'

export function SlotsField(): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const opponent = useWatch<TeamValues, 'opponent'>({ name: 'opponent' })
  const {
    field: { value: slots, onChange },
    fieldState: { error },
  } = useController<TeamValues, 'slots'>({
    name: 'slots',
    rules: { validate: (value) => value.some(Boolean) || t.teams.memberNeeded },
  })
  const [menuMember, setMenuMember] = useState<Creature>()

  function menuOf(member: Creature): (MenuItem | null)[] {
    const from = slots.indexOf(member.id)
    return [
      ...slots.map((_, to): MenuItem | null =>
        to === from
          ? null
          : {
              icon: to < from ? 'up' : 'down',
              title: t.teams.moveTo(to + 1),
              act: () => onChange(swapSlots(slots, from, to)),
            },
      ),
      { icon: 'info', title: t.teams.openPage, act: () => open.creature(member) },
      {
        icon: 'close',
        title: t.teams.removeMember,
        danger: true,
        act: () => onChange(withSlot(slots, from, null)),
      },
    ]
  }

  return (
    <View className="gap-1.5">
      <Text weight="bold">{t.teams.members}</Text>
      {error?.message !== undefined && <Note fault text={error.message} />}
      <View>
        {slots.map((id, slot) => (
          <Cell key={slot} first={slot === 0} last={slot === slots.length - 1}>
            <SlotRow
              slot={slot}
              member={id ? creatures.get(id) : undefined}
              opponent={opponent}
              onChoose={() =>
                open.slotPicker({ slot, slots, opponent }, (picked) =>
                  onChange(withSlot(slots, slot, picked)),
                )
              }
              onMenu={setMenuMember}
            />
          </Cell>
        ))}
      </View>
      {menuMember && (
        <MenuSheet
          title={nameIn(menuMember, language)}
          items={menuOf(menuMember)}
          onClose={() => setMenuMember(undefined)}
        />
      )}
    </View>
  )
}
