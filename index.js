import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '#app/app.jsx'
import { createServices } from '#app/platform/services.js'

const services = createServices()

registerRootComponent(() => createElement(App, { services }))
