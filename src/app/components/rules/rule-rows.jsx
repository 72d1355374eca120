import { View } from 'react-native'

import { ListRow } from '#app/components/common/list-row.jsx'

import { RULE_SECTIONS } from './rule-sections.js'

/** One summary row for each rule section. Without `onSelect` the rows are read-only. */
export function RuleRows ({ rules, onSelect, children }) {
  return (
    <View>
      {RULE_SECTIONS.map((section, index) => (
        <ListRow
          key={section.title}
          icon={section.icon}
          title={section.title}
          description={section.describe(rules)}
          isLast={!children && index === RULE_SECTIONS.length - 1}
          onPress={onSelect && (() => onSelect(index))}
        />
      ))}
      {children}
    </View>
  )
}
