import { TierField } from '#app/components/billing/tier-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { RULE_SECTIONS } from '#app/components/rules/rule-sections.js'

import { ReviewStep } from './review-step.jsx'
import { REVIEW_STEP_INDEX, SIZE_STEP_INDEX } from './use-wizard.js'

/** The question and the fields of the step that `wizard` is on. */
export function WizardStep ({ wizard, price }) {
  const { rules, tier, errors, stepIndex, changeRules, setTier, editStep } = wizard

  if (stepIndex === REVIEW_STEP_INDEX) {
    return (
      <>
        <Text variant='headline'>Ready to load?</Text>
        <ReviewStep rules={rules} tier={tier} price={price} onSelectStep={editStep} />
      </>
    )
  }

  if (stepIndex === SIZE_STEP_INDEX) {
    return (
      <>
        <Text variant='headline'>How many guests?</Text>
        <TierField shotsPerGuest={rules.shots_per_guest} value={tier} onChange={setTier} />
      </>
    )
  }

  const { question, Fields } = RULE_SECTIONS[stepIndex]
  return (
    <>
      <Text variant='headline'>{question}</Text>
      <Fields rules={rules} errors={errors} onChange={changeRules} />
    </>
  )
}
