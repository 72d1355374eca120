// The answers of the Create wizard and the step that shows.
import { useState } from 'react'

import { FREE_TIER } from '#app/api/payments.js'
import { useSession } from '#app/api/session.jsx'
import { createDefaultRules, validateRules } from '#app/components/rules/event-rules.js'
import { hasSectionError, RULE_SECTIONS } from '#app/components/rules/rule-sections.js'

export const SIZE_STEP_INDEX = RULE_SECTIONS.length
export const REVIEW_STEP_INDEX = SIZE_STEP_INDEX + 1

export function useWizard () {
  const { clock } = useSession()
  const [defaultRules] = useState(() => createDefaultRules(clock.now()))
  const [rules, setRules] = useState(defaultRules)
  const [tier, setTier] = useState(FREE_TIER)
  const [stepIndex, setStepIndex] = useState(0)
  const [isReviewing, setIsReviewing] = useState(false)
  const [submitCount, setSubmitCount] = useState(0)

  // An empty name is not an error until the host tries to go on.
  const errors = validateRules({ rules, now: clock.now() })
  if (submitCount === 0 && rules.name === '') delete errors.name

  /** Validates the steps so far, and returns to the first invalid one. */
  function validateSteps () {
    const currentErrors = validateRules({ rules, now: clock.now() })
    const invalidIndex = RULE_SECTIONS.slice(0, stepIndex + 1)
      .findIndex(section => hasSectionError({ section, errors: currentErrors }))
    setSubmitCount(submitCount + 1)
    if (invalidIndex !== -1) setStepIndex(invalidIndex)
    return invalidIndex === -1
  }

  function goToNextStep () {
    if (!validateSteps()) return
    setStepIndex(isReviewing ? REVIEW_STEP_INDEX : stepIndex + 1)
  }

  function goToPreviousStep () {
    setIsReviewing(false)
    setStepIndex(stepIndex - 1)
  }

  /** Opens one step from the review; Continue then returns to the review. */
  function editStep (index) {
    setIsReviewing(true)
    setStepIndex(index)
  }

  return {
    rules,
    tier,
    errors,
    stepIndex,
    hasAnswers: rules !== defaultRules,
    changeRules: changes => setRules(latest => ({ ...latest, ...changes })),
    setTier,
    validateSteps,
    goToNextStep,
    goToPreviousStep,
    editStep
  }
}
