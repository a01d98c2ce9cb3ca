import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useDictionary } from '../../i18n/context'
import { describeAmounts } from '../../i18n/describe-skill'
import { hasRates } from '../../lib/skill-rules'
import { MATCH_SIZES, type Skill } from '../../types/skill'

/** A figure is bold at the level where it grows. */
export function SkillLevels({ skill }: { skill: Skill }): React.JSX.Element {
  const t = useDictionary()
  const { heading, amounts } = describeAmounts(skill, t)
  const firstColumn = hasRates(skill) ? 0 : MATCH_SIZES.length
  const headings = [...MATCH_SIZES.map(t.guide.match), heading].slice(firstColumn)
  const levels = skill.ratesByLevel.map((rates, at) =>
    [...rates.map(t.common.percent), amounts[at]].slice(firstColumn),
  )
  return (
    <Section title={t.guide.skillLevels}>
      <View aria-hidden className="flex-row items-end pl-5">
        {headings.map((text) => (
          <Text key={text} size={12} tone="quiet" className="flex-1 text-right">
            {text}
          </Text>
        ))}
      </View>
      <Rows>
        {levels.map((cells, at) => (
          <View
            key={at}
            accessible
            role="group"
            aria-label={[
              t.guide.atSkillLevel(at + 1),
              ...cells.map((cell, column) => `${headings[column]} ${cell}`),
            ].join(', ')}
            className="flex-row px-3 py-2.5"
          >
            <Text weight="bold" figure className="w-5">
              {at + 1}
            </Text>
            {cells.map((cell, column) => {
              const isNew = cell !== levels[at - 1]?.[column]
              return (
                <Text
                  key={column}
                  figure
                  weight={isNew ? 'bold' : 'regular'}
                  tone={isNew ? 'ink' : 'quiet'}
                  className="flex-1 text-right"
                >
                  {cell}
                </Text>
              )
            })}
          </View>
        ))}
      </Rows>
    </Section>
  )
}
