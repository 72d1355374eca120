import { FREE_TIER } from '#app/api/payments.js'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { EventName } from '#app/components/events/event-name.jsx'
import { formatDateWithYear } from '#app/components/rules/event-rules.js'
import { RuleRows } from '#app/components/rules/rule-rows.jsx'
import { RULE_SECTIONS } from '#app/components/rules/rule-sections.js'

export function ReviewStep ({ rules, tier, price, onSelectStep }) {
  const cost = tier === FREE_TIER ? 'Free' : price && `${price}, once`

  return (
    <>
      <DisplayPanel>
        <Text variant='displayLabel' color='textSecondary'>{formatDateWithYear(rules.starts_at)}</Text>
        <EventName name={rules.name.trim()} />
      </DisplayPanel>
      <RuleRows rules={rules} onSelect={onSelectStep}>
        <ListRow
          icon='account-multiple-outline'
          title='Size'
          description={[`Up to ${tier} guests`, cost].filter(Boolean).join('. ')}
          isLast
          onPress={() => onSelectStep(RULE_SECTIONS.length)}
        />
      </RuleRows>
    </>
  )
}
