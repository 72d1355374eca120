import { Component } from 'react'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { TelemetryContext } from '#app/hooks/use-telemetry.js'

import { Page } from './page.jsx'

/** Reports a render error, and mounts its children afresh on request. */
export class ErrorBoundary extends Component {
  static contextType = TelemetryContext

  state = { hasFailed: false }

  static getDerivedStateFromError () {
    return { hasFailed: true }
  }

  componentDidCatch (error) {
    this.context.reportError('uncaught_error', error)
  }

  render () {
    if (!this.state.hasFailed) return this.props.children

    return (
      <Page footer={<Button label='Start again' onPress={() => this.setState({ hasFailed: false })} />}>
        <EmptyState
          title='The film jammed'
          message='Something went wrong in the app. Your events and photos are safe.'
        />
      </Page>
    )
  }
}
