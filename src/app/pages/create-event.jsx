import { useState } from 'react'
import { useNavigate } from 'react-router-native'

import { describeError } from '#app/api/errors.js'
import { useCreateEvent } from '#app/api/events.js'
import { FREE_TIER, useTierPrice } from '#app/api/payments.js'
import { getPayLabel } from '#app/components/billing/describe-purchase.js'
import { PurchasePanel } from '#app/components/billing/purchase-panel.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { FieldError } from '#app/components/common/field.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { REVIEW_STEP_INDEX, useWizard } from '#app/components/wizard/use-wizard.js'
import { WizardButtons } from '#app/components/wizard/wizard-buttons.jsx'
import { WizardHeader } from '#app/components/wizard/wizard-header.jsx'
import { WizardStep } from '#app/components/wizard/wizard-step.jsx'
import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { useGoBack } from '#app/hooks/use-screen.js'
import { useTelemetry } from '#app/hooks/use-telemetry.js'
import { buildEventPath } from '#app/routes.js'

const STEP_COUNT = REVIEW_STEP_INDEX + 1

export function CreateEventPage () {
  const navigate = useNavigate()
  // A paid event is created first, at the free tier, and the purchase then raises its tier.
  const [purchase, setPurchase] = useState()
  const openDashboard = event => navigate(buildEventPath({ eventId: event.id }), { replace: true })

  function handleCreated ({ event, tier }) {
    if (tier === FREE_TIER) openDashboard(event)
    else setPurchase({ event, tier })
  }

  if (!purchase) return <Wizard onCreated={handleCreated} />

  const finishWizard = () => openDashboard(purchase.event)
  const header = <WizardHeader stepNumber={STEP_COUNT} stepCount={STEP_COUNT} onClose={finishWizard} />
  return <PurchasePanel {...purchase} header={header} onDone={finishWizard} />
}

function Wizard ({ onCreated }) {
  const goBack = useGoBack()
  const telemetry = useTelemetry()
  const wizard = useWizard()
  const createEvent = useCreateEvent()
  const [isDiscarding, setIsDiscarding] = useState(false)
  const { rules, tier, stepIndex } = wizard
  const price = useTierPrice({ fromTier: FREE_TIER, tier })
  const isReview = stepIndex === REVIEW_STEP_INDEX

  function closeWizard () {
    if (wizard.hasAnswers) setIsDiscarding(true)
    else goBack()
  }

  useBackHandler(stepIndex > 0 ? wizard.goToPreviousStep : closeWizard)

  function submitEvent () {
    if (!wizard.validateSteps()) return

    createEvent.mutate({ ...rules, time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone }, {
      onSuccess: event => {
        telemetry.report('event_created')
        onCreated({ event, tier })
      }
    })
  }

  const createLabel = tier === FREE_TIER ? 'Create event' : getPayLabel(price)
  const footer = (
    <>
      <FieldError message={isReview && createEvent.error && describeError(createEvent.error)} />
      <WizardButtons
        nextLabel={isReview ? createLabel : 'Continue'}
        isBusy={createEvent.isPending}
        onBack={stepIndex > 0 ? wizard.goToPreviousStep : undefined}
        onNext={isReview ? submitEvent : wizard.goToNextStep}
      />
    </>
  )

  // The key starts each step scrolled to its top, with its buttons locked.
  return (
    <>
      <Page
        key={stepIndex}
        header={<WizardHeader stepNumber={stepIndex + 1} stepCount={STEP_COUNT} onClose={closeWizard} />}
        footer={footer}
      >
        <WizardStep wizard={wizard} price={price} />
      </Page>
      <ConfirmSheet
        isOpen={isDiscarding}
        title='Discard this event?'
        message='It hasn’t been created yet, so your answers will be lost.'
        confirmLabel='Discard'
        cancelLabel='Keep editing'
        isDestructive
        onConfirm={goBack}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  )
}
